import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { lookOf } from '../../config/placeLooks';
import { pictureSource } from '../../device/parkBundle';
import { radius, tones } from '../../theme';
import { Icon } from '../Icon';

/** A place's photo over its category's icon, which shows where there is none. `style` sizes it. */
export function PlacePicture({ place, photo = place.photos[0], iconSize = 32, style }) {
  const { icon, tone } = lookOf(place);
  const { fill, ink } = tones[tone];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: fill }, style]}>
      <Icon path={icon} size={iconSize} color={ink} />
      {photo && (
        <Image
          source={pictureSource(photo)}
          recyclingKey={photo}
          contentFit="cover"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
  },
});
