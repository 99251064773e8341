import { GuestStatus } from '../../components/GuestStatus';
import { SelfieForm } from '../../components/photos/SelfieForm';
import { Screen } from '../../components/Screen';
import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { selfieResource } from '../../stores/photos';

export default function PhotoSetupScreen() {
  const signedIn = useSignedIn();
  const setup = useResource(selfieResource);
  // Adding or deleting a selfie starts the page afresh: at its top, with the consent unticked.
  const stage = setup.data?.selfie ? 'registered' : 'empty';
  return (
    <Screen key={stage} title="Photo+ Setup" onRefresh={setup.refresh}>
      <GuestStatus of={setup} what="Photo+" reason="Sign in to get your ride photos." />
      {signedIn && setup.data && <SelfieForm {...setup.data} />}
    </Screen>
  );
}
