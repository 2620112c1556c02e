import { useOpenAccount } from '@/session/journal-provider';
import { goBack } from '@/ui/screen';
import { SignInScreen } from './sign-in-screen';

/** For a sign-in that the server has ended. The journal stays open meanwhile. */
export function SignInAgainScreen() {
  const { wakeSync } = useOpenAccount();
  return (
    <SignInScreen
      onSignedIn={() => {
        wakeSync();
        goBack();
      }}
    />
  );
}
