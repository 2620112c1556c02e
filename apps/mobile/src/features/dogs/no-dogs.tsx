import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/session/queries';
import { Button } from '@/ui/button';
import { EmptyState, Loading } from '@/ui/empty-state';

export const addDog = () => router.push('/dogs/new');

export function NoDogs() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  // Until the first pull, an empty journal may only mean a new phone.
  if (!status || (status.pulled === 'nothing' && !status.problem))
    return <Loading message={t('dogs.fetching')} />;
  if (status.pulled === 'nothing')
    return (
      <EmptyState
        drawing="trail"
        title={t('dogs.unfetchedTitle')}
        message={t('dogs.unfetchedMessage')}
      >
        <Button look="plain" label={t('dogs.add')} onPress={addDog} />
      </EmptyState>
    );
  return (
    <EmptyState drawing="dog" title={t('dogs.noneTitle')} message={t('dogs.noneMessage')}>
      <Button large icon="add" label={t('dogs.add')} onPress={addDog} />
      <Button
        look="plain"
        label={t('household.joinTitle')}
        onPress={() => router.push('/household/join')}
      />
    </EmptyState>
  );
}
