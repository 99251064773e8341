import { useWaits } from '../../hooks/useWaits';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { WaitBadge } from './WaitBadge';

export function PlaceSummary({ place }) {
  const wait = useWaits().waitOf(place);
  return (
    <Card look="cream">
      <Row wrap gap="sm">
        <WaitBadge wait={wait} />
        {wait.updated && (
          <Text variant="small" color="muted">
            {wait.stale ? `${wait.updated} · may be out of date` : wait.updated}
          </Text>
        )}
      </Row>
      {Boolean(place.description) && <Text>{place.description}</Text>}
    </Card>
  );
}
