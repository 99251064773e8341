import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '../../theme';
import { SideScroller } from '../SideScroller';
import { Touchable } from '../Touchable';
import { PlacePicture } from './PlacePicture';

export function PlaceGallery({ place }) {
  const [shown, setShown] = useState(0);
  const { photos } = place;
  return (
    <>
      <PlacePicture
        place={place}
        photo={photos[shown]}
        iconSize={64}
        style={[styles.hero, photos.length > 0 ? styles.photo : styles.iconOnly]}
      />
      {photos.length > 1 && (
        <SideScroller role="radiogroup" aria-label="Photos">
          {photos.map((photo, index) => (
            <Touchable
              key={photo}
              role="radio"
              label={`Photo ${index + 1}`}
              aria-checked={index === shown}
              onPress={() => setShown(index)}
            >
              <PlacePicture
                place={place}
                photo={photo}
                style={[styles.thumb, index === shown && styles.chosen]}
              />
            </Touchable>
          ))}
        </SideScroller>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.card },
  photo: { aspectRatio: 3 / 2 },
  iconOnly: { height: 120 },
  thumb: { width: 88, height: 66 },
  chosen: { borderWidth: 3, borderColor: colors.orange },
});
