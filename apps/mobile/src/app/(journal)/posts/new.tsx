export { NewPostScreen as default } from '@/features/community/post-editor';
