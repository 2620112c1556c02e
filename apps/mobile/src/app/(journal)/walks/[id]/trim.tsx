export { TrimScreen as default } from '@/features/walks/trim-screen';
