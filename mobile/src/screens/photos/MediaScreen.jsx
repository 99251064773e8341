import { mdiImageMultipleOutline } from '@mdi/js';

import { DemoCamera } from '../../components/photos/DemoCamera';
import { MediaGrid } from '../../components/photos/MediaGrid';
import { Notice } from '../../components/Notice';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateCard } from '../../components/StateCard';
import { useMedia } from '../../hooks/useMedia';
import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { selfieResource } from '../../stores/photos';

const TITLE = 'My Media';
// A guest who opens their pictures has often just stepped off a ride.
const POLL_MS = 10_000;

export default function MediaScreen({ navigation }) {
  const signedIn = useSignedIn();
  const { media, status, clock } = useMedia(POLL_MS);
  const selfie = useResource(selfieResource).data?.selfie;

  if (!signedIn) {
    return (
      <Screen title={TITLE}>
        <SignInPrompt reason="Sign in to see your ride photos." />
      </Screen>
    );
  }

  const setUp = selfie === null && {
    title: 'Set up Photo+',
    onPress: () => navigation.navigate('PhotoSetup', {}, { pop: true }),
  };
  const header = (
    <>
      <ResourceStatus of={status} what="your ride photos" />
      {setUp && media.length > 0 && <Notice text="New pictures need a selfie." action={setUp} />}
      {selfie && clock.park?.demo && <DemoCamera />}
    </>
  );
  const empty = status.data && (
    <StateCard
      icon={mdiImageMultipleOutline}
      title="No ride photos yet"
      message={
        setUp
          ? 'Add a selfie, so that the ride cameras can find you.'
          : 'Go on a ride with a camera, and your pictures appear here.'
      }
      action={setUp}
    />
  );

  return (
    <Screen title={TITLE} scroll={false}>
      <MediaGrid
        media={media}
        parkTime={clock.parkTime}
        now={clock.now}
        header={header}
        empty={empty}
        onRefresh={status.refresh}
      />
    </Screen>
  );
}
