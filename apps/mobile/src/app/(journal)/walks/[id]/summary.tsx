export { SummaryScreen as default } from '@/features/walks/summary-screen';
