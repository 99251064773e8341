import { StyleSheet } from 'react-native';

import { radius, space } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Column';
import { PlacePicture } from '../guide/PlacePicture';
import { Row } from '../Row';
import { Text } from '../Text';

/** A ride that has a virtual queue. `action` is the word for what pressing it does. */
export function RideChoice({ place, action, onPress }) {
  return (
    <Card label={`${action}: ${place.name}`} onPress={onPress} style={styles.card}>
      <Row>
        <PlacePicture place={place} iconSize={26} style={styles.picture} />
        <Column grow>
          <Text variant="strong">{place.name}</Text>
          {Boolean(place.area) && (
            <Text variant="small" color="muted">
              {place.area}
            </Text>
          )}
        </Column>
        <Text variant="label" color="orangeInk" maxFontSizeMultiplier={1.2}>
          {action}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, paddingLeft: space.md },
  picture: { width: 56, height: 56, borderRadius: radius.md },
});
