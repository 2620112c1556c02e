import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { NicknameScreen } from '@/features/account/nickname-screen';
import { HiddenRecords } from '@/features/moderation/hidden-badge';
import { JournalProvider } from '@/session/journal-provider';
import { type OpenAccount, openAccount } from '@/session/open-account';
import { useSession } from '@/session/session';
import { useStackOptions } from './themed';

const EDITORS = [
  'dogs/new',
  'dogs/[id]/edit',
  'entries/new',
  'entries/[id]/edit',
  'walks/new',
  'walks/[id]/edit',
  'walks/[id]/summary',
  'reminders/new',
  'reminders/[id]',
  'posts/new',
  'posts/[id]/edit',
  'places/new',
  'places/[id]/edit',
  'places/[id]/review',
];

/** Everything that needs a signed-in account. */
export function JournalLayout() {
  const account = useSession((session) => session.account);
  const options = useStackOptions();
  const [open, setOpen] = useState<OpenAccount | Error | null>(null);
  useEffect(() => {
    if (account) openAccount(account).then(setOpen, setOpen);
  }, [account]);

  if (open instanceof Error) throw open;
  if (!account || open?.journal.userId !== account.id) return null;
  return (
    <JournalProvider key={account.id} open={open}>
      {account.nickname === null ? (
        <NicknameScreen />
      ) : (
        <HiddenRecords>
          <Stack screenOptions={options}>
            <Stack.Screen name="(tabs)" />
            {EDITORS.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
              />
            ))}
          </Stack>
        </HiddenRecords>
      )}
    </JournalProvider>
  );
}
