import { appSettings } from '@doglife/domain/api/server';
import { callServer } from '@doglife/journal/api/client';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { server } from '@/platform/server';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

/** Open to visitors too, so that its address can be given to an app store. */
export function AboutScreen() {
  const { t } = useTranslation();
  const [contact, setContact] = useState<string | null>();
  const [isOffline, setOffline] = useState(false);
  useEffect(() => {
    void callServer(server, appSettings, {}).then((settings) =>
      settings.ok ? setContact(settings.value.contact) : setOffline(true),
    );
  }, []);
  const sections = [
    [t('community.privacyTitle'), t('community.privacy')],
    [t('community.rulesTitle'), t('community.rules')],
    [
      t('community.contactTitle'),
      isOffline
        ? t('problems.offline')
        : contact === null
          ? t('community.noContact')
          : (contact ?? ''),
    ],
  ] as const;
  return (
    <Screen title={t('common.appName')}>
      {sections.map(([title, words]) => (
        <Column key={title} gap="s">
          <Text variant="title" role="heading">
            {title}
          </Text>
          {words.split('\n').map((line) => (
            <Text key={line} selectable>
              {line}
            </Text>
          ))}
        </Column>
      ))}
    </Screen>
  );
}
