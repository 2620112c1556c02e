export { GoneScreen as default } from '@/features/shell/dead-ends';
