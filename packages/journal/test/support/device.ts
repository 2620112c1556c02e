import { randomUUID } from 'node:crypto';
import { nodePorts } from '../../../../scripts/node-ports';
import { openJournal } from '../../src/journal';

export { memoryFiles, sqliteDriver } from '../../../../scripts/node-ports';

const noNetwork = async () => ({
  ok: false,
  problem: { kind: 'unreachable', code: 'offline', message: 'No network.' },
});

export const offlineApi = {
  call: noNetwork,
  uploadPhoto: noNetwork,
  downloadPhoto: noNetwork,
  listen: async () => undefined,
};

export function someAccount() {
  return {
    id: randomUUID(),
    email: 'mina@example.com',
    nickname: 'Mina',
    role: 'owner',
    showInNeighbourhood: false,
    householdId: randomUUID(),
  };
}

/** A journal on a device with no network. Pass the same ports again to restart it. */
export function openTestJournal(ports = {}, account = someAccount()) {
  return openJournal(account, { ...nodePorts(offlineApi, ports.driver), ...ports });
}

/** The value of a result that must have succeeded. */
export function must(result) {
  if (!result.ok) throw new Error(`Expected success, got ${JSON.stringify(result.problem)}`);
  return result.value;
}
