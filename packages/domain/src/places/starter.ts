import * as v from 'valibot';
import { PlaceFields, UNKNOWN_RULES } from './place';
import list from './starter.json' with { type: 'json' };

/**
 * Real places in Seoul, shipped with the app and the server. Names, positions, addresses and that
 * dogs may come are from the Korea Culture Information Service's survey of November 2022
 * (data.go.kr data set 15111389).
 */
export const STARTER_PLACES = list
  .filter(({ allowsDogs }) => allowsDogs)
  .map(({ id: externalId, ...place }) => ({
    // The same on every phone and server, so that a bundled place is always one row.
    id: `00000000-0000-4000-8000-${externalId.replace(/\D/g, '').padStart(12, '0')}`,
    externalId,
    fields: v.parse(PlaceFields, { ...place, ...UNKNOWN_RULES, photos: [] }),
  }));
