import type { SqlDriver } from '../ports';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  override message = 'This journal was saved by a newer version of the app.';
}

export async function migrate(driver: SqlDriver): Promise<void> {
  const [row] = await driver.query<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  for (const [index, scripts] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await driver.exec(`BEGIN; ${scripts.join('\n')} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
