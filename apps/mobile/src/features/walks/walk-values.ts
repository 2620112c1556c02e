import { localTimeAt } from '@doglife/domain/local-date';
import type { PhotoRef } from '@doglife/domain/photo';
import type { TypedWalk } from '@doglife/domain/walks/by-hand';
import { type DistanceUnit, formatDistance } from '@doglife/domain/walks/rules';
import type { Walk } from '@doglife/journal/walks/walks';
import { usePreferences } from '@/preferences/preferences';
import type { OutingProps } from './with-outing';

export interface WalkValues extends TypedWalk {
  dogIds: string[];
  text: string;
  photos: PhotoRef[];
  /** The walk as the form first showed it, so that only what was changed here is written. */
  seen: Walk | null;
}

export const typedWalkOf = (walk: Walk, unit: DistanceUnit): TypedWalk => ({
  date: walk.date,
  time: localTimeAt(walk.at),
  minutes: String(Math.max(1, Math.floor(walk.activeSeconds / 60))),
  distance: formatDistance(walk.distanceM, unit),
  unit,
});

export function useWalkValues({ walk, outing }: OutingProps): WalkValues {
  const unit = usePreferences((preferences) => preferences.distanceUnit);
  return {
    ...typedWalkOf(walk, unit),
    dogIds: outing.dogIds,
    text: walk.text,
    photos: walk.photos,
    seen: walk,
  };
}
