import type { DogCard } from '@doglife/domain/api/neighbours';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AvatarFrame } from '@/features/dogs/dog-avatar';
import { useBreedName } from '@/features/dogs/use-dogs';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { useFormat } from '@/i18n/format';

export const openDog = (id: string) => router.push(`/neighbours/${id}`);

export function CardAvatar({
  dog,
  size,
  hello,
}: {
  dog: DogCard | undefined;
  size: number;
  hello?: string;
}) {
  return (
    <AvatarFrame size={size}>
      {dog?.photo && <RemotePhoto photo={dog.photo} size="small" hello={hello} />}
    </AvatarFrame>
  );
}

/** A dog's breed and age, a line each. */
export function useCardFacts() {
  const { t } = useTranslation();
  const breedOf = useBreedName();
  const format = useFormat();
  return (dog: DogCard) => {
    const age =
      dog.ageMonths === null ? null : format.months(dog.ageMonths) || t('neighbours.underAMonth');
    return [breedOf(dog), age].filter(Boolean).join('\n');
  };
}
