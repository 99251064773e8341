import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';

import { usePrivateSource } from '../../hooks/usePrivateSource';
import { colors, radius } from '../../theme';
import { NotShown } from './NotShown';
import { PrivatePicture } from './PrivatePicture';

function Player({ source, onError }) {
  const player = useVideoPlayer(source);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return (
    <VideoView
      player={player}
      playsInline
      fullscreenOptions={{ enable: true }}
      contentFit="contain"
      style={styles.video}
    />
  );
}

/** A video's preview, streamed and never cached. Leaving the screen stops it. `style` sizes it. */
export function PrivateVideo({ item, label, style }) {
  // Not useIsActive: Android's full-screen player puts the app in the background.
  const focused = useIsFocused();
  const { source, failed, fail, retry } = usePrivateSource(item.previewUrl);
  if (failed) return <NotShown what="video" onRetry={retry} />;
  if (!source || !focused) return <PrivatePicture path={item.thumbnailUrl} style={style} />;
  return (
    <View role="group" aria-label={label} style={[styles.frame, style]}>
      <Player source={source} onError={fail} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.black },
  video: { width: '100%', height: '100%' },
});
