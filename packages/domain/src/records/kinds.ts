import * as v from 'valibot';
import type { PhotoRef } from '../photo';
import { CareFields } from './care';
import { DogFields } from './dog';
import { EntryFields } from './entry';
import { FriendshipFields } from './friendship';
import { DoneFields, ReminderFields } from './reminder';
import { WalkFields } from './walk';
import { WeightFields } from './weight';

/** Every kind of synced record, and who may write it. */
export const RECORD_KINDS = {
  dog: { fields: DogFields, writer: 'keeper' },
  entry: { fields: EntryFields, writer: 'author' },
  walk: { fields: WalkFields, writer: 'author' },
  care: { fields: CareFields, writer: 'author' },
  weight: { fields: WeightFields, writer: 'author' },
  reminder: { fields: ReminderFields, writer: 'author' },
  done: { fields: DoneFields, writer: 'author' },
  friendship: { fields: FriendshipFields, writer: 'server' },
} as const;

export type Kind = keyof typeof RECORD_KINDS;
export const Kind = v.picklist(Object.keys(RECORD_KINDS) as Kind[]);

export type FieldsOf<K extends Kind> = v.InferOutput<(typeof RECORD_KINDS)[K]['fields']>;

/** The fields that sync itself understands, in whichever kind has them. */
export interface Fields {
  [name: string]: unknown;
  dogIds?: string[];
  date?: string | null;
  text?: string;
  otherTexts?: string[];
  photo?: PhotoRef | null;
  photos?: PhotoRef[];
}

export function photosOf(fields: Fields | null | undefined): PhotoRef[] {
  return fields?.photos ?? (fields?.photo ? [fields.photo] : []);
}
