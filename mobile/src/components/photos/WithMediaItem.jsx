import { mdiImageOffOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useMedia } from '../../hooks/useMedia';
import { useSignedIn } from '../../hooks/useSignedIn';
import { ResourceStatus } from '../ResourceStatus';
import { Screen } from '../Screen';
import { SignInPrompt } from '../SignInPrompt';
import { StateCard } from '../StateCard';

function Missing({ status }) {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  if (!signedIn) return <SignInPrompt reason="Sign in to see your ride photos." />;
  if (!status.data || status.loading || status.error) {
    return <ResourceStatus of={{ ...status, data: undefined }} what="this picture" />;
  }
  return (
    <StateCard
      icon={mdiImageOffOutline}
      title="This picture is not here"
      message="It may have expired, or belong to another account."
      action={{ title: 'Open My Media', onPress: () => navigation.popTo('Media') }}
    />
  );
}

/** Calls `children(item, clock)` for a whole screen, and says what is wrong until it can. */
export function WithMediaItem({ id, title, children }) {
  const { media, status, clock } = useMedia();
  const item = media.find((candidate) => candidate.id === id);
  if (item) return children(item, clock);
  return (
    <Screen title={title}>
      <Missing status={status} />
    </Screen>
  );
}
