import type { ReactNode } from 'react';
import type { Remote } from '@/session/remote';
import { Screen } from '@/ui/screen';
import { GoneScreen } from './dead-ends';
import { NotLoadedYet } from './remote-list';

/** Shows a screen for one fetched thing, once it is there. */
export function WithRemote<Data>({
  remote,
  children,
}: {
  remote: Remote<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (remote.data) return children(remote.data);
  return remote.data === null ? (
    <GoneScreen />
  ) : (
    <Screen>
      <NotLoadedYet remote={remote} />
    </Screen>
  );
}
