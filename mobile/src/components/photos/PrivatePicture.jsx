import { mdiImageOffOutline, mdiImageOutline } from '@mdi/js';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { usePrivateSource } from '../../hooks/usePrivateSource';
import { radius, tones } from '../../theme';
import { Icon } from '../Icon';
import { NotShown } from './NotShown';

/**
 * One of the guest's own pictures, which is never written to the disk. `style` sizes it. With a
 * `label` it is the subject of its screen, and offers Retry; without, it is a thumbnail.
 */
export function PrivatePicture({ path, label, contentFit = 'cover', style }) {
  const { source, failed, fail, retry } = usePrivateSource(path);
  if (failed && label) return <NotShown what="picture" onRetry={retry} />;
  return (
    <View style={[styles.frame, style]}>
      <Icon path={failed ? mdiImageOffOutline : mdiImageOutline} size={32} color="control" />
      {source && (
        <Image
          source={source}
          recyclingKey={path}
          cachePolicy="memory"
          contentFit={contentFit}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onError={fail}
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
    backgroundColor: tones.neutral.edge,
  },
});
