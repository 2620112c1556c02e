export { UnsentScreen as default } from '@/features/sync/unsent-screen';
