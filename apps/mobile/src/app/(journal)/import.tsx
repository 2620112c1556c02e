export { ImportScreen as default } from '@/features/story/import-screen';
