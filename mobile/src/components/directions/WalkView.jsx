import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useWalk } from '../../hooks/useWalk';
import { colors, space } from '../../theme';
import { ParkMap } from '../map/ParkMap';
import { WalkOptions } from './WalkOptions';
import { WalkSummary } from './WalkSummary';

/** The walk on the map, over a panel that says how far is left. */
export function WalkView({ info, start, to, stepFree }) {
  const walk = useWalk(start, to, stepFree);
  const paddingBottom = useBottomSpace() + space.sm;
  return (
    <>
      <View style={styles.map}>
        {info && (
          <ParkMap
            info={info}
            places={start.place ? [start.place, to] : [to]}
            selectedId={to.id}
            position={start.position}
            route={walk.found?.walk?.polyline}
          />
        )}
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <WalkSummary {...walk} start={start} to={to} />
        <WalkOptions start={start} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: {
    flexGrow: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.lg },
});
