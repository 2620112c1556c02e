import type { Row } from '@doglife/domain/sync/wire';

/** Records with no date, which are the dogs, sort at or above this. */
export const FIRST_IN_PULL = '99999999';

/** Highest first: dogs, moments from the newest back, tombstones. Every collation sorts it alike. */
export function pullOrderOf({ id, fields }: Row): string {
  const moment = fields?.date && fields.date + String(Number(fields.at)).padStart(14, '0');
  return `${fields ? (moment ?? FIRST_IN_PULL) : '00000000'}${id}`.replaceAll('-', '');
}
