export { ReviewScreen as default } from '@/features/places/review-editor';
