import { findBreed } from '@doglife/domain/breeds/breeds';
import { type Dog, listDogs } from '@doglife/journal/dogs/dogs';
import { useTranslation } from 'react-i18next';
import { useIsMine } from '@/features/household/use-households';
import { usePreferences } from '@/preferences/preferences';
import { useJournalQuery } from '@/session/queries';

/** Undefined while they load. */
export const useDogs = (): Dog[] | undefined => useJournalQuery(['dogs'], ['dog'], listDogs).data;

/** Those who can be walked and cared for. */
export const useLivingDogs = (): Dog[] | undefined => useDogs()?.filter(({ diedOn }) => !diedOn);

/** Those whose profile and friendships are the user's to change. */
export function useKeptDogs(): Dog[] | undefined {
  const isMine = useIsMine();
  return useDogs()?.filter(isMine);
}

/** The dog that Home shows. */
export function useSelectedDog(): Dog | undefined {
  const dogId = usePreferences((preferences) => preferences.dogId);
  const dogs = useDogs();
  return dogs?.find(({ id }) => id === dogId) ?? dogs?.[0];
}

export const selectDog = (dogId: string) => void usePreferences.setState({ dogId });

export function useDogNames() {
  const dogs = useDogs() ?? [];
  return (ids: string[]) =>
    dogs.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ');
}

export function useBreedName() {
  const language = useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
  return ({ breed, breedName }: { breed: string; breedName?: string }) =>
    breedName ? breedName : (findBreed(breed)?.[language] ?? '');
}
