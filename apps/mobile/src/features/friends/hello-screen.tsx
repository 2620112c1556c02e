import { createHello } from '@doglife/domain/api/friends';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { DogSwitcher } from '@/features/dogs/dog-picker';
import { useKeptDogs, useSelectedDog } from '@/features/dogs/use-dogs';
import { NotLoadedYet } from '@/features/shell/remote-list';
import { useRemote } from '@/session/remote';
import { LinkCode } from '@/ui/link-code';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';

export function HelloScreen() {
  const { t } = useTranslation();
  const selected = useSelectedDog();
  const dogs = useKeptDogs()?.filter(({ visibility }) => visibility !== 'private');
  const dog = dogs?.find(({ id }) => id === selected?.id) ?? dogs?.[0];
  return (
    <Screen title={t('neighbours.hello')}>
      {dogs?.length === 0 && <Banner icon="private" text={t('neighbours.noAsker')} />}
      {dog && (
        <>
          <DogSwitcher dogs={dogs ?? []} shown={dog} wrap />
          <Hello key={dog.id} dog={dog} />
        </>
      )}
    </Screen>
  );
}

function Hello({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const remote = useRemote(['hello', dog.id], ({ api }) => api.call(createHello, { id: dog.id }), {
    topics: ['dog'],
  });
  if (!remote.data) return <NotLoadedYet remote={remote} />;
  const link = createURL(`neighbours/${dog.id}`, { queryParams: { hello: remote.data.hello } });
  return (
    <LinkCode
      link={link}
      label={t('neighbours.helloQr')}
      message={t('neighbours.helloMessage', { name: dog.name })}
    />
  );
}
