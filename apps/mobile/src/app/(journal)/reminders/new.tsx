export { NewReminderScreen as default } from '@/features/care/reminder-editor';
