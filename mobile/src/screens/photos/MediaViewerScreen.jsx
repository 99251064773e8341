import { mdiCheckCircleOutline } from '@mdi/js';

import { Badge } from '../../components/Badge';
import { OriginalActions } from '../../components/photos/OriginalActions';
import { PassOffer } from '../../components/photos/PassOffer';
import { PrivatePicture } from '../../components/photos/PrivatePicture';
import { PrivateVideo } from '../../components/photos/PrivateVideo';
import { WithMediaItem } from '../../components/photos/WithMediaItem';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { productsResource } from '../../stores/shop';
import { shortDate } from '../../utils/dateText';
import { keptBadge, nounFor } from '../../utils/mediaText';

// A taller frame would push the buttons off a small screen.
const TALLEST = 3 / 4;

function Viewer({ item, clock: { parkTime, now } }) {
  const catalogue = useResource(productsResource);
  const sellsPrints = catalogue.data?.some(({ kind }) => kind === 'print');
  const label = `${nounFor(item)} at ${item.placeName}, with a watermark`;
  const frame = { aspectRatio: Math.max(TALLEST, item.width / item.height) };

  return (
    <Screen
      title={item.placeName}
      subtitle={`${shortDate(item.date)}, ${parkTime.local(item.capturedAt).time}`}
    >
      {item.kind === 'video' ? (
        <PrivateVideo item={item} label={label} style={frame} />
      ) : (
        <PrivatePicture path={item.previewUrl} label={label} contentFit="contain" style={frame} />
      )}
      <Row wrap gap="sm">
        <Badge {...keptBadge(item.expiresAt, now)} />
        {item.unlocked && <Badge text="In your pass" tone="green" icon={mdiCheckCircleOutline} />}
      </Row>
      {item.unlocked && (
        <>
          <Text color="muted">Your copy is in full quality, with no watermark.</Text>
          <OriginalActions item={item} printable={item.kind === 'photo' && sellsPrints} />
        </>
      )}
      {!item.unlocked &&
        (catalogue.data ? (
          <PassOffer products={catalogue.data} date={item.date} />
        ) : (
          <ResourceStatus of={catalogue} what="the Photo+ Pass" />
        ))}
    </Screen>
  );
}

export default function MediaViewerScreen({ route }) {
  return (
    <WithMediaItem id={route.params.id} title="Ride photo">
      {(item, clock) => <Viewer item={item} clock={clock} />}
    </WithMediaItem>
  );
}
