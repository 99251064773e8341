import { mdiChevronRight } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { radius, space } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Column';
import { PlaceThumbnail } from '../guide/PlaceThumbnail';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** A ride that has a virtual queue. Once it is `chosen`, pressing it goes back to the others. */
export function RideChoice({ place, chosen, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <PlaceThumbnail place={place} iconSize={26} style={styles.picture} />
        <Column grow>
          <Text variant="strong">{place.name}</Text>
          <Text variant={chosen ? 'label' : 'small'} color={chosen ? 'orangeInk' : 'muted'}>
            {chosen ? 'Change ride' : place.area}
          </Text>
        </Column>
        {!chosen && <Icon path={mdiChevronRight} color="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  picture: { width: 56, height: 56, borderRadius: radius.md },
});
