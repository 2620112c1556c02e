import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/ui/button';
import { Drawing } from '@/ui/drawing';
import { Column, Row } from '@/ui/layout';
import { Paw } from '@/ui/paw';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const isSmall = useWindowDimensions().height < 700;
  return (
    <Screen
      left={null}
      footer={<Button large label={t('account.start')} onPress={() => router.push('/sign-in')} />}
    >
      <Column gap="l" style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Drawing name="dog" width={isSmall ? 170 : 270} />
        <Row>
          <Paw size={22} />
          <Text variant="heading" colour="accent">
            {t('common.appName')}
          </Text>
        </Row>
        <Text
          variant="title"
          role="heading"
          centred
          style={!isSmall && { fontSize: 28, lineHeight: 36 }}
        >
          {t('account.tagline')}
        </Text>
        <Text colour="inkSoft" centred style={{ maxWidth: 320 }}>
          {t('account.promise')}
        </Text>
        <Button look="plain" label={t('community.about')} onPress={() => router.push('/privacy')} />
      </Column>
    </Screen>
  );
}
