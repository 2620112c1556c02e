import type { Recording } from '@doglife/journal/walks/recorder';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useRecording } from './recording';
import { useLiveFigures } from './use-live-walk';
import { clock, useWalkFormat } from './use-walk-format';

/** Keeps a live walk in sight from the other tabs. */
export function LiveWalkBar() {
  const walk = useRecording((recording) => recording.walk);
  return walk && <Bar walk={walk} />;
}

function Bar({ walk }: { walk: Recording }) {
  const { t } = useTranslation();
  const { distance } = useWalkFormat();
  const { activeSeconds, doubt } = useLiveFigures(walk);
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
  } as const;
  return (
    <Touchable
      label={null}
      style={[row, { backgroundColor: useColours().accent }]}
      onPress={() => router.navigate('/walk')}
    >
      <Icon name={walk.isPaused ? 'pause' : 'walk'} colour="onAccent" />
      <Text variant="label" colour="onAccent" style={{ flex: 1 }}>
        {t(walk.isPaused ? 'walks.paused' : doubt ? 'walks.stillWalking' : 'walks.walking')}
      </Text>
      <Text variant="label" colour="onAccent" style={{ fontVariant: ['tabular-nums'] }}>
        {`${distance(walk.measure.distanceM)} · ${clock(activeSeconds)}`}
      </Text>
    </Touchable>
  );
}
