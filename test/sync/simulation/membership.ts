import {
  acceptInvitation,
  createInvitation,
  handOverHousehold,
  removeMember,
} from '@doglife/domain/api/households';
import { must } from '../../../packages/journal/test/support/device';

/** These go straight to the server, so every device learns of them late. */
export function membershipActions({ random, leaks, ledger, server }, keeper, partner) {
  const id = keeper.account.householdId;
  /** What the keeper wrote while the partner was out. Joining again opens it to them. */
  const closed = new Set();
  let isMember = false;
  return {
    async change() {
      if (isMember)
        must(
          await random
            .pick([keeper, partner])
            .api.call(removeMember, { id, userId: partner.account.id }),
        );
      else
        must(
          await partner.api.call(
            acceptInvitation,
            must(await keeper.api.call(createInvitation, { id })),
          ),
        );
      isMember = !isMember;
      closed.clear();
      if (!isMember) closed.add(`"householdId":"${id}"`);
    },
    async handOver() {
      if (!isMember) return;
      must(await keeper.api.call(handOverHousehold, { id, userId: partner.account.id }));
      [keeper, partner] = [partner, keeper];
      const { records } = await server.dump();
      ledger.handedOver(
        id,
        keeper.account.id,
        records.flatMap((row) => (row.fields ? [] : row.id)),
      );
    },
    wrote: (userId, items) =>
      !isMember && userId === keeper.account.id && items.forEach((item) => closed.add(item)),
    received: (userId, body) =>
      userId === partner.account.id &&
      leaks.push(...[...closed].filter((item) => body.includes(item))),
  };
}
