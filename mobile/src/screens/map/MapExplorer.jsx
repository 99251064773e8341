import { mdiCrosshairsGps, mdiFitToScreenOutline, mdiWalk } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { distanceM, isInside } from '../../../../core/geo';
import { MAX_OFF_PATH_M } from '../../../../core/router';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/ChipChoice';
import { IconButton } from '../../components/IconButton';
import { FEW_PLACES, isMapped } from '../../components/map/overlays';
import { ParkMap } from '../../components/map/ParkMap';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useCloseOnBack } from '../../hooks/useCloseOnBack';
import { usePosition } from '../../hooks/usePosition';
import { useWaits } from '../../hooks/useWaits';
import { shadow, space } from '../../theme';
import { filtersFor, passes, URGENT } from './filters';
import { MapSearch } from './MapSearch';
import { PlaceSheet } from './PlaceSheet';

/** The search box and the filters, at the usual size of text. */
const CONTROLS_HEIGHT = 118;
const SHEET_HEIGHT = 190;

/** Two corners around the middle three fifths of the places: car parks and woods stay off screen. */
function busiestPart(places) {
  const mapped = places.filter(isMapped);
  if (mapped.length < FEW_PLACES) return null;
  const at = (axis, share) =>
    mapped.map((place) => place[axis]).sort((a, b) => a - b)[Math.floor(mapped.length * share)];
  return [0.2, 0.8].map((share) => ({ lng: at('lng', share), lat: at('lat', share) }));
}

function locationNote({ status, position }, here) {
  if (status === 'denied')
    return 'Location is off. Allow it in your settings to see where you are.';
  if (!position) return 'Finding where you are…';
  return here ? null : 'You are outside the park.';
}

export function MapExplorer({ info, places, selectedId }) {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + space.md;
  const bottom = useBottomSpace();
  const { waitOf } = useWaits();
  const [filter, setFilter] = useState(null);
  const [locating, setLocating] = useState(false);
  const location = usePosition(locating);
  // `toGuest` waits for a position. `moves` makes the same view move the map again.
  const [camera, setCamera] = useState(() => ({ focus: busiestPart(places), moves: 0 }));

  const mapped = useMemo(() => places.filter(isMapped), [places]);
  const shown = useMemo(
    () => mapped.filter((place) => passes(place, filter) || place.id === selectedId),
    [mapped, filter, selectedId],
  );
  const selected = mapped.find((place) => place.id === selectedId);
  const { position } = location;
  const here = position && isInside(info.outline, position, MAX_OFF_PATH_M) ? position : null;

  const moveTo = (focus) => setCamera({ focus, placeId: camera.placeId, moves: camera.moves + 1 });
  const select = (id) => navigation.setParams({ placeId: id ?? undefined });
  useCloseOnBack(Boolean(selected), () => select(null));

  // Each of these moves the map once, so that it stays where the guest then drags it.
  if (selected && camera.placeId !== selected.id) {
    setCamera({ focus: selected, placeId: selected.id, moves: camera.moves + 1 });
  } else if (!selected && camera.placeId) {
    setCamera({ ...camera, placeId: undefined });
  } else if (camera.toGuest && here) {
    moveTo(here);
  }

  function chooseFilter(next) {
    setFilter(next);
    if (!URGENT.includes(next)) return select(null);
    const found = mapped.filter((place) => passes(place, next));
    if (here) found.sort((a, b) => distanceM(here, a) - distanceM(here, b));
    if (here || found.length === 1) return select(found[0].id);
    moveTo(found);
    return select(null);
  }

  function tapMap(id) {
    Keyboard.dismiss();
    select(id);
  }

  function findGuest() {
    setLocating(true);
    setCamera({ ...camera, toGuest: true });
  }

  const note = camera.toGuest && locationNote(location, here);
  const dismiss = { title: 'OK', onPress: () => setCamera({ ...camera, toGuest: false }) };

  return (
    <GestureHandlerRootView style={styles.screen}>
      <View style={[styles.top, { top }]}>
        <MapSearch places={mapped} onChoose={select} />
        <ChipChoice
          label="Show on the map"
          options={filtersFor(mapped)}
          value={filter}
          onChange={chooseFilter}
        />
        <OfflineBanner />
        {note && <Notice text={note} action={dismiss} />}
      </View>
      <ParkMap
        info={info}
        places={shown}
        waitOf={waitOf}
        selectedId={selectedId}
        onSelect={tapMap}
        position={here}
        focus={camera.focus}
        moveKey={camera.moves}
        inset={{ top: top + CONTROLS_HEIGHT, bottom: bottom + (selected ? SHEET_HEIGHT : 0) }}
      />
      {selected ? (
        <PlaceSheet place={selected} wait={waitOf(selected)} onClose={() => select(null)} />
      ) : (
        <View style={[styles.buttons, { bottom: bottom + space.gutter + space.xs }]}>
          <IconButton
            label="Show the whole park"
            icon={mdiFitToScreenOutline}
            onPress={() => moveTo(null)}
            style={shadow.floating}
          />
          <IconButton
            label="Show where I am"
            icon={mdiCrosshairsGps}
            onPress={findGuest}
            style={shadow.floating}
          />
          <Button
            small
            title="Near me"
            icon={mdiWalk}
            onPress={() => navigation.navigate('NearMe')}
            style={shadow.floating}
          />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  top: {
    position: 'absolute',
    zIndex: 1,
    left: space.gutter,
    right: space.gutter,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: space.lg,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
