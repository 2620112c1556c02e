export const CARE_TABLES = `
CREATE INDEX done_by_reminder ON records (fields ->> 'reminderId', fields ->> 'dueOn') WHERE kind = 'done';
`;
