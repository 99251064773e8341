import { StyleSheet } from 'react-native';

import { whatAndWhere } from '../../config/placeLooks';
import { space, tones } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { PlaceThumbnail } from './PlaceThumbnail';
import { WaitBadge } from './WaitBadge';

/**
 * A place as one button. `wait` comes from `waitOf(place)`, `detail` is a few words beside it, and
 * `trailing` is a mark at the end of the row.
 */
export function PlaceRow({ place, wait, detail, trailing, onPress }) {
  const stale = Boolean(wait?.stale);
  return (
    <Card onPress={onPress} testID="place-row" style={[styles.row, stale && styles.stale]}>
      <PlaceThumbnail place={place} style={[styles.picture, stale && styles.faded]} />
      <Column grow gap="xs">
        <Column>
          <Text variant="strong" color={stale ? 'muted' : 'ink'}>
            {place.name}
          </Text>
          <Text variant="small" color="muted">
            {whatAndWhere(place)}
          </Text>
        </Column>
        <Row wrap gap="sm" style={styles.status}>
          {wait && <WaitBadge wait={wait} />}
          {Boolean(detail) && (
            <Text variant="small" color="muted" style={styles.note}>
              {detail}
            </Text>
          )}
        </Row>
        {stale && (
          <Text variant="small" color="muted">
            This wait may be out of date
          </Text>
        )}
      </Column>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  stale: { backgroundColor: tones.neutral.fill, boxShadow: 'none' },
  picture: { width: 76, height: 76 },
  faded: { opacity: 0.45 },
  status: { rowGap: space.xs },
  note: { flexShrink: 1 },
});
