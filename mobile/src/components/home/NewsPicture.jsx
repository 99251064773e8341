import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { NEWS_KINDS } from '../../config/newsKinds';
import { pictureSource } from '../../device/parkBundle';
import { space, tones } from '../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';

/** The item's picture with its kind on it. Without a picture, the kind's icon shows. */
export function NewsPicture({ item, style }) {
  const kind = NEWS_KINDS[item.kind] ?? NEWS_KINDS.event;
  const { fill, ink } = tones[kind.tone];
  return (
    <View style={[styles.frame, { backgroundColor: fill }, style]}>
      <Icon path={kind.icon} size={56} color={ink} />
      {item.image && (
        <Image
          source={pictureSource(item.image)}
          alt=""
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      )}
      <Badge {...kind} style={styles.kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  kind: { position: 'absolute', top: space.md, left: space.md },
});
