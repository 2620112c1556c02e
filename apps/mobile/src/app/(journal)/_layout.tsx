export { JournalLayout as default } from '@/features/shell/journal-layout';
export const unstable_settings = { anchor: '(tabs)' };
