import * as v from 'valibot';
import { countCharacters, requiredLine } from './text';
import { Id } from './values';

export const NICKNAME_MIN = 2;
export const NICKNAME_MAX = 16;

export const Nickname = v.pipe(
  requiredLine(NICKNAME_MAX),
  v.check((name) => countCharacters(name) >= NICKNAME_MIN, 'too-short'),
);

/** The signed-in user, as they see themselves. */
export const Account = v.object({
  id: Id,
  email: v.string(),
  /** Null until it is chosen after the first sign-in. */
  nickname: v.nullable(v.string()),
  role: v.picklist(['owner', 'moderator']),
  showInNeighbourhood: v.boolean(),
  /** Their own household, where their new dogs go. */
  householdId: Id,
});
export type Account = v.InferOutput<typeof Account>;
