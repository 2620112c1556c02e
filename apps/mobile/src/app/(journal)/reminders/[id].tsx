export { EditReminderScreen as default } from '@/features/care/reminder-editor';
