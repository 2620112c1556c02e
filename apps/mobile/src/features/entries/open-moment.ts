import type { Moment } from '@doglife/journal/timeline/timeline';
import { router } from 'expo-router';

export const addressOf = ({ kind, id }: Moment) =>
  kind === 'walk' ? `/walks/${id}` : `/entries/${id}`;

export const openMoment = (moment: Moment) => router.push(addressOf(moment));
