export { HelloScreen as default } from '@/features/friends/hello-screen';
