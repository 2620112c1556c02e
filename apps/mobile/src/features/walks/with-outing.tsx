import type { Walk } from '@doglife/journal/walks/walks';
import type { ComponentType } from 'react';
import { WithRecord } from '@/features/shell/with-record';
import { type LoadedOuting, useOuting } from './use-outing';

export interface OutingProps {
  walk: Walk;
  outing: LoadedOuting;
}

/** Shows a screen for the walk that the route's `id` names. */
export function WithOuting({
  screen,
  isEditor,
}: {
  screen: ComponentType<OutingProps>;
  isEditor?: boolean;
}) {
  return (
    <WithRecord kind="walk" isEditor={isEditor}>
      {(walk) => <Loaded walk={walk} screen={screen} />}
    </WithRecord>
  );
}

function Loaded({ walk, screen: Shown }: { walk: Walk; screen: ComponentType<OutingProps> }) {
  const outing = useOuting(walk);
  return outing && <Shown walk={walk} outing={outing} />;
}
