import type { Account } from '@doglife/domain/account';
import { deciding } from '../backup/privacy-log';
import type { Services } from '../services';

export function setRole(services: Services, userId: string, role: Account['role']): Promise<void> {
  return deciding(services, async (tx, decide) => {
    await tx.updateTable('users').set({ role }).where('id', '=', userId).execute();
    decide({ type: 'role-set', userId, role });
  });
}
