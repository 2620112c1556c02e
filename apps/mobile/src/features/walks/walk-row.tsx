import type { Walk } from '@doglife/journal/walks/walks';
import { View } from 'react-native';
import { openMoment } from '@/features/entries/open-moment';
import { SyncBadge } from '@/features/sync/sync-badge';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { RADIUS, SPACE, TOUCH } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useWalkFormat } from './use-walk-format';

/** A walk in a line, so that the daily ones leave a timeline to its photos. */
export function WalkRow({ walk, details }: { walk: Walk; details: string }) {
  const styles = useStyles();
  const { totals } = useWalkFormat();
  return (
    <Touchable label={null} style={styles.row} onPress={() => openMoment(walk)}>
      <View style={styles.sign}>
        <Icon name="walk" colour="accent" />
      </View>
      <Column grow>
        <Text variant="label">{totals(walk)}</Text>
        <Text variant="caption" colour="inkSoft">
          {details}
        </Text>
      </Column>
      <SyncBadge record={walk} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ accentWash }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  sign: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: accentWash,
  },
}));
