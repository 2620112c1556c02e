export { WalkTab as default } from '@/features/walks/walk-tab';
