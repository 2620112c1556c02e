export { MonthScreen as default } from '@/features/story/month-screen';
