import type { SqlDriver } from '@doglife/journal/ports';
import { openSqlite } from './sqlite';

export async function openDatabase(name: string): Promise<SqlDriver> {
  const driver = await openSqlite(name);
  await driver.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return driver;
}
