export { FeedScreen as default } from '@/features/friends/feed-screen';
