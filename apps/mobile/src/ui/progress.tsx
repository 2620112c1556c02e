import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';

/** Long work under way, with the way to stop it. `done` is from 0 to 1. */
export function Progress({
  label,
  done,
  onStop,
}: {
  label: string;
  done: number;
  onStop: () => void;
}) {
  const { t } = useTranslation();
  const { wash, accent } = useColours();
  const percent = Math.round(done * 100);
  return (
    <Row>
      <Column grow gap="s">
        <Text variant="caption" colour="inkSoft">
          {label}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={{ height: 8, borderRadius: 4, backgroundColor: wash }}
        >
          <View
            style={{ width: `${percent}%`, height: 8, borderRadius: 4, backgroundColor: accent }}
          />
        </View>
      </Column>
      <Button look="plain" label={t('common.stop')} onPress={onStop} />
    </Row>
  );
}
