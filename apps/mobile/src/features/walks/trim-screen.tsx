import { measureWalk, type Track } from '@doglife/domain/walks/meter';
import { type Span, trimTrack } from '@doglife/domain/walks/rules';
import { trimWalk } from '@doglife/journal/walks/walks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '@/features/shell/dead-ends';
import { useFormat } from '@/i18n/format';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorBanner } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { WalkFigures } from './walk-figures';
import { WalkMap } from './walk-map';
import { type OutingProps, WithOuting } from './with-outing';

const STEP_MS = 60_000;
/** A long press moves further, for a walk that ran on for hours. */
const LONG_STEP_MS = 10 * STEP_MS;

export const TrimScreen = () => <WithOuting screen={Trimmable} isEditor />;

function Trimmable(props: OutingProps) {
  return props.outing.track ? <Trim {...props} track={props.outing.track} /> : <GoneScreen />;
}

/** Opens on the suggested cut, if there is one. */
function Trim({ walk, outing, track }: OutingProps & { track: Track }) {
  const { t } = useTranslation();
  const format = useFormat();
  const journal = useJournal();
  const action = useAction();
  const [span, setSpan] = useState<Span>(
    outing.trim ?? { startedAt: track.startedAt, endedAt: track.endedAt },
  );
  const measure = useMemo(() => measureWalk(trimTrack(track, span)), [track, span]);

  const edges = [
    {
      edge: 'startedAt',
      name: t('walks.trimStart'),
      min: track.startedAt,
      max: span.endedAt - STEP_MS,
    },
    {
      edge: 'endedAt',
      name: t('walks.trimEnd'),
      min: span.startedAt + STEP_MS,
      max: track.endedAt,
    },
  ] as const;
  return (
    <Screen
      title={t('walks.trimTitle')}
      notice={<ErrorBanner text={action.error} />}
      footer={
        <Button
          large
          icon="trim"
          label={t('walks.trim')}
          busy={action.isBusy}
          onPress={() => action.run(() => trimWalk(journal, walk, span), goBack)}
        />
      }
    >
      <WalkFigures {...measure} />
      <WalkMap lines={measure.lines} />
      <Column>
        {edges.map(({ edge, name, min, max }) => {
          const move = (byMs: number) =>
            setSpan({ ...span, [edge]: Math.min(max, Math.max(min, span[edge] + byMs)) });
          const steps = (sign: number) => ({
            onPress: () => move(sign * STEP_MS),
            onLongPress: () => move(sign * LONG_STEP_MS),
          });
          const buttons = (
            <>
              <IconButton
                icon="back"
                label={t('walks.earlier', { edge: name })}
                disabled={span[edge] <= min}
                {...steps(-1)}
              />
              <IconButton
                icon="forward"
                label={t('walks.later', { edge: name })}
                disabled={span[edge] >= max}
                {...steps(1)}
              />
            </>
          );
          return (
            <ListRow key={edge} title={format.time(span[edge])} detail={name} trailing={buttons} />
          );
        })}
      </Column>
      <Text variant="caption" colour="inkSoft">
        {t('walks.trimMessage')}
      </Text>
    </Screen>
  );
}
