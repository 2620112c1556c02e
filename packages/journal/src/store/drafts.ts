import type { Database, Reader, Transaction } from './database';

export const DRAFT_TABLES = `
CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;

/** What a form holds before it is saved. A photo whose id appears in a draft is kept. */
export async function readDraft<Value>(db: Reader, key: string): Promise<Value | null> {
  const row = await db.get<{ value: string }>('SELECT value FROM drafts WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function saveDraft(db: Database, key: string, value: unknown): Promise<void> {
  return db.transact(async (tx) => {
    await tx.run('REPLACE INTO drafts VALUES (?, ?)', [key, JSON.stringify(value)]);
    tx.changed('drafts');
  });
}

export function discardDraft(db: Database, key: string): Promise<void> {
  return db.transact((tx) => dropDraft(tx, key));
}

/** For the transaction that saves the form, so that a kill leaves the draft or the record. */
export async function dropDraft(tx: Transaction, key: string | undefined): Promise<void> {
  if (key === undefined) return;
  await tx.run('DELETE FROM drafts WHERE key = ?', [key]);
  tx.changed('drafts');
}
