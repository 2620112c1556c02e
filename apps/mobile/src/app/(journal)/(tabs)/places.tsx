export { PlacesTab as default } from '@/features/places/places-tab';
