import { createHello } from '@doglife/domain/api/friends';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { DogSwitcher } from '@/features/dogs/dog-picker';
import { useDogs, useSelectedDog } from '@/features/dogs/use-dogs';
import { NotLoadedYet } from '@/features/shell/remote-list';
import { shareLink } from '@/platform/documents';
import { useRemote } from '@/session/remote';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { LIGHT, RADIUS, SPACE } from '@/ui/tokens';

export function HelloScreen() {
  const { t } = useTranslation();
  const selected = useSelectedDog();
  const dogs = useDogs()?.filter(({ visibility }) => visibility !== 'private');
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
  const [isCopied, setCopied] = useState(false);
  const remote = useRemote(['hello', dog.id], ({ api }) => api.call(createHello, { id: dog.id }), {
    topics: ['dog'],
  });
  if (!remote.data) return <NotLoadedYet remote={remote} />;
  const link = createURL(`neighbours/${dog.id}`, { queryParams: { hello: remote.data.hello } });
  return (
    <Column gap="l" style={{ alignItems: 'center' }}>
      {/* Dark on light in both themes, or cameras do not read it. */}
      <View
        accessible
        role="img"
        aria-label={t('neighbours.helloQr')}
        style={{ padding: SPACE.xl, borderRadius: RADIUS.card, backgroundColor: LIGHT.card }}
      >
        <QRCode value={link} size={232} color={LIGHT.ink} backgroundColor={LIGHT.card} />
      </View>
      <Text colour="inkSoft" centred>
        {t('neighbours.helloMessage', { name: dog.name })}
      </Text>
      <Button
        icon="share"
        label={t('neighbours.shareLink')}
        onPress={() =>
          void shareLink(link).then((how) => setCopied(how === 'copied'), console.warn)
        }
      />
      {isCopied && <Banner icon="check" text={t('neighbours.copied')} />}
    </Column>
  );
}
