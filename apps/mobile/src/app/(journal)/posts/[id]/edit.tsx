export { EditPostScreen as default } from '@/features/community/post-editor';
