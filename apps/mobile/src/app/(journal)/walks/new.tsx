export { NewWalkScreen as default } from '@/features/walks/walk-editor';
