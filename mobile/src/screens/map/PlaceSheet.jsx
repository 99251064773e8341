import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { mdiClose, mdiDirections } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { PlaceThumbnail } from '../../components/guide/PlaceThumbnail';
import { WaitBadge } from '../../components/guide/WaitBadge';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { whatAndWhere } from '../../config/placeLooks';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { colors, radius, shadow, space } from '../../theme';

export function PlaceSheet({ place, wait, onClose }) {
  const navigation = useNavigation();
  const paddingBottom = useBottomSpace() + space.lg;
  const age = wait?.stale ? 'may be out of date' : wait?.updated;

  return (
    <BottomSheet
      enablePanDownToClose
      // As one element, the sheet would hide its buttons from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      onClose={onClose}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetView style={[styles.content, { paddingBottom }]}>
        <Row style={styles.summary} aria-live="polite">
          <PlaceThumbnail place={place} style={styles.picture} />
          <Column grow gap="xs">
            <Text variant="strong" heading numberOfLines={2}>
              {place.name}
            </Text>
            <Text variant="small" color="muted" numberOfLines={2}>
              {whatAndWhere(place)}
            </Text>
            {wait && place.type !== 'service' && (
              <Row wrap gap="xs">
                <WaitBadge wait={wait} />
                {Boolean(age) && (
                  <Text variant="small" color="muted">
                    {age}
                  </Text>
                )}
              </Row>
            )}
          </Column>
          <IconButton label="Close" icon={mdiClose} onPress={onClose} />
        </Row>
        <Row wrap>
          <Button
            title="Details"
            look="secondary"
            style={styles.action}
            onPress={() => navigation.navigate('Place', { id: place.id })}
          />
          <Button
            title="Directions"
            icon={mdiDirections}
            style={styles.action}
            onPress={() => navigation.navigate('Directions', { to: place.id })}
          />
        </Row>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.card, backgroundColor: colors.card, ...shadow.floating },
  handle: { backgroundColor: colors.control },
  content: { gap: space.lg, paddingHorizontal: space.xl },
  summary: { alignItems: 'flex-start' },
  picture: { width: 84, height: 84 },
  action: { flexGrow: 1 },
});
