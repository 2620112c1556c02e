export { FindScreen as default } from '@/features/story/find-screen';
