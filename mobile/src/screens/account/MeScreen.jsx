import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useSignedIn } from '../../hooks/useSignedIn';
import { confirm } from '../../stores/confirmation';
import { endSession, useSession } from '../../stores/session';

async function signOut() {
  const agreed = await confirm({
    title: 'Sign out?',
    message: 'Your tickets will be removed from this phone until you sign in again.',
    yes: 'Sign out and remove tickets',
    destructive: true,
  });
  if (agreed) await endSession();
}

export default function MeScreen() {
  const user = useSession((state) => state.user);
  const signedIn = useSignedIn();
  return (
    <Screen title="Me" subtitle={user?.email}>
      {!signedIn && <SignInPrompt reason="Sign in to buy tickets and book rides." />}
      {user && <Button title="Sign out" look="danger" onPress={signOut} />}
    </Screen>
  );
}
