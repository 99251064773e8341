import { useParkClock } from '../../hooks/useParkClock';
import { useResource } from '../../hooks/useResource';
import { showTimesResource } from '../../stores/guide';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ResourceStatus } from '../ResourceStatus';
import { Row } from '../Row';
import { Text } from '../Text';

/** Today's performances. Any place may host one, but only a show says that it has none. */
export function PlaceShowTimes({ place }) {
  const times = useResource(showTimesResource);
  const { parkTime, today, now } = useParkClock();
  const isShow = place.type === 'show';
  if (!times.data || !parkTime) return isShow && <ResourceStatus of={times} what="show times" />;

  const shows = times.data.filter((show) => show.placeId === place.id && show.date === today);
  if (shows.length === 0 && !isShow) return null;
  const next = shows.find((show) => parkTime.instant(today, show.start) >= now);
  return (
    <Card>
      <Text variant="title" heading>
        Today’s shows
      </Text>
      {shows.length > 0 && (
        <Row wrap gap="sm">
          {shows.map((show) => (
            <Badge
              key={show.id}
              text={show === next ? `Next at ${show.start}` : show.start}
              tone={show === next ? 'violet' : 'neutral'}
            />
          ))}
        </Row>
      )}
      {!next && (
        <Text color="muted">
          {shows.length > 0 ? 'No more shows today.' : 'No shows are listed for today.'}
        </Text>
      )}
    </Card>
  );
}
