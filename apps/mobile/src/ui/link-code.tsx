import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { shareLink } from '@/platform/documents';
import { Button } from './button';
import { Column } from './layout';
import { Banner } from './notice';
import { Text } from './text';
import { LIGHT, RADIUS, SPACE } from './tokens';

/** A link to scan or to send. */
export function LinkCode({
  link,
  label,
  message,
}: {
  link: string;
  label: string;
  message: string;
}) {
  const { t } = useTranslation();
  const [isCopied, setCopied] = useState(false);
  return (
    <Column gap="l" style={{ alignItems: 'center' }}>
      {/* Dark on light in both themes, or cameras do not read it. */}
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ padding: SPACE.xl, borderRadius: RADIUS.card, backgroundColor: LIGHT.card }}
      >
        <QRCode value={link} size={232} color={LIGHT.ink} backgroundColor={LIGHT.card} />
      </View>
      <Text colour="inkSoft" centred>
        {message}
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
