import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Icon, type IconName } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** How often something has happened today, and when last. */
export function Tally({
  icon,
  name,
  records = [],
  isBusy,
  onPress,
}: {
  icon: IconName;
  name: string;
  records?: { at: number }[];
  isBusy?: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const last = records.at(-1);
  const colour = last ? 'accent' : 'inkSoft';
  const label = last
    ? t('care.tally', { what: name, count: records.length, time: format.time(last.at) })
    : t('care.notYet', { what: name });
  return (
    <Touchable
      label={label}
      style={[styles.tally, last && styles.done, isBusy && styles.busy]}
      aria-busy={isBusy}
      onPress={onPress}
    >
      <Row style={{ gap: 2 }}>
        <Icon name={icon} colour={colour} />
        {records.length > 1 && (
          <Text variant="small" colour={colour} maxFontSizeMultiplier={1.2}>
            {records.length}
          </Text>
        )}
      </Row>
      {[name, last ? format.time(last.at) : '–'].map((line, index) => (
        <Text
          key={index}
          variant="small"
          colour={colour}
          centred
          maxFontSizeMultiplier={1.2}
          style={index > 0 && styles.time}
        >
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(({ wash, accentWash }) => ({
  tally: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.field,
    backgroundColor: wash,
  },
  done: { backgroundColor: accentWash },
  busy: { opacity: 0.65 },
  time: { fontSize: 11, fontWeight: '400' },
}));
