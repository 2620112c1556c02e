export { CommunityTab as default } from '@/features/community/community-tab';
