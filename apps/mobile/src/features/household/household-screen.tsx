import type { Household } from '@doglife/domain/sync/wire';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDogs } from '@/features/dogs/use-dogs';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { HouseholdCard } from './household-card';
import { useHouseholds } from './use-households';

export function HouseholdScreen() {
  const { t } = useTranslation();
  const households = useHouseholds() ?? [];
  const dogs = useDogs() ?? [];
  const dogNamesOf = ({ id }: Household) =>
    dogs.flatMap((dog) => (dog.householdId === id ? dog.name : [])).join(', ');
  // Everyone keeps a household, but an empty one beside the shared one only draws invitations to nothing.
  const livedIn = households.filter((each) => each.members.length > 1 || dogNamesOf(each));
  return (
    <Screen title={t('household.title')}>
      <Text colour="inkSoft">{t('household.message')}</Text>
      {(livedIn.length > 0 ? livedIn : households).map((household) => (
        <HouseholdCard key={household.id} household={household} dogNames={dogNamesOf(household)} />
      ))}
      <Button
        look="plain"
        label={t('household.joinTitle')}
        onPress={() => router.push('/household/join')}
      />
    </Screen>
  );
}
