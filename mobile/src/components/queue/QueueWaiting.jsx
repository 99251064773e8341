import { useSignedIn } from '../../hooks/useSignedIn';
import { ResourceStatus } from '../ResourceStatus';
import { Screen } from '../Screen';
import { SignInPrompt } from '../SignInPrompt';

/** A queue screen that has nothing to show yet: it asks for a sign-in, loads, or says what failed. */
export function QueueWaiting({ title, status, what, reason }) {
  const signedIn = useSignedIn();
  return (
    <Screen title={title}>
      {signedIn ? <ResourceStatus of={status} what={what} /> : <SignInPrompt reason={reason} />}
    </Screen>
  );
}
