export { EditWalkScreen as default } from '@/features/walks/walk-editor';
