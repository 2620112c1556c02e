export { ProfileScreen as default } from '@/features/neighbours/profile-screen';
