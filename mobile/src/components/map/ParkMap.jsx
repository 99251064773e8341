import { mdiMapOutline } from '@mdi/js';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { mapColors } from '../../theme/map';
import { StateCard } from '../StateCard';
import { Text } from '../Text';
import { boundsAround } from './camera';
import { loadMap } from './loadMap';
import { guestData, pinData, routeData } from './overlays';

function boundsToShow(info, focus, route) {
  if (focus) return boundsAround([focus].flat().map(({ lng, lat }) => [lng, lat]));
  return route?.length ? boundsAround(route) : info.bounds;
}

/**
 * The park's map, filling its parent. `info` is `park.map`. It shows `focus` (a `{lat, lng}` or a
 * list of them), else all of `route`, else the park, and moves when that or `moveKey` changes.
 * `inset` is how much of its `{top, bottom}` is covered. `onSelect` gets a place's id, or null.
 */
export function ParkMap({
  info,
  places,
  waitOf,
  selectedId,
  onSelect,
  position,
  route,
  focus,
  moveKey,
  inset,
}) {
  const [{ MapCanvas, files, failed }, setLoaded] = useState({});
  const fail = () => setLoaded({ failed: true });

  useEffect(() => {
    if (!MapCanvas && !failed) loadMap().then(setLoaded, () => setLoaded({ failed: true }));
  }, [MapCanvas, failed]);

  const { top = 0, bottom = 0 } = inset ?? {};
  const bounds = boundsToShow(info, focus, route);
  const margin = focus || route ? 44 : space.md;
  const view = {
    key: [...bounds, moveKey].join(),
    bounds,
    padding: { top: top + margin, bottom: bottom + margin, left: margin, right: margin },
  };
  const pins = useMemo(() => pinData({ places, waitOf, selectedId }), [places, waitOf, selectedId]);
  const data = { ...pins, route: routeData(route), guest: guestData(position) };

  return (
    <View style={styles.frame}>
      {MapCanvas ? (
        <MapCanvas
          info={info}
          files={files}
          data={data}
          view={view}
          onSelect={onSelect}
          onFail={fail}
        />
      ) : (
        <View style={styles.state}>
          {failed ? (
            <StateCard
              icon={mdiMapOutline}
              tone="red"
              message="We could not draw the map."
              action={{ title: 'Retry', onPress: () => setLoaded({}) }}
            />
          ) : (
            <StateCard message="Loading the map…" />
          )}
        </View>
      )}
      {Boolean(info.attribution) && (
        <Text
          variant="tag"
          color="muted"
          maxFontSizeMultiplier={1.2}
          style={[styles.credit, { bottom: bottom + space.xs }]}
        >
          {info.attribution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.outside },
  state: { flex: 1, justifyContent: 'center', padding: space.gutter },
  credit: {
    position: 'absolute',
    left: space.md,
    maxWidth: '90%',
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    fontSize: 11,
    fontWeight: '400',
    pointerEvents: 'none',
  },
});
