import { mdiLockOutline, mdiPlay } from '@mdi/js';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { nounFor } from '../../utils/mediaText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PrivatePicture } from './PrivatePicture';

export function MediaTile({ item, time, onPress }) {
  const { kind, placeName, thumbnailUrl, unlocked } = item;
  const access = unlocked ? '' : ', preview only';
  return (
    <Touchable
      label={`${nounFor(item)}, ${placeName}, ${time}${access}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <PrivatePicture path={thumbnailUrl} style={styles.picture} />
        {kind === 'video' && <Badge text="Video" icon={mdiPlay} tone="navy" style={styles.kind} />}
      </View>
      <Text variant="label" numberOfLines={1}>
        {placeName}
      </Text>
      <Row gap="xs">
        <Text variant="small" color="muted">
          {time}
        </Text>
        {!unlocked && <Icon path={mdiLockOutline} size={14} color="muted" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  picture: { aspectRatio: 4 / 3, marginBottom: space.xs },
  kind: { position: 'absolute', top: space.sm, left: space.sm },
});
