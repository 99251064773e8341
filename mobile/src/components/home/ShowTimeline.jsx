import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Column';
import { PlaceThumbnail } from '../guide/PlaceThumbnail';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PHASES = {
  ahead: { dot: colors.orange, ink: 'ink' },
  playing: { dot: colors.green, ink: 'ink', note: 'On now' },
  over: { dot: colors.line, ink: 'muted', note: 'Finished' },
};

function Stop({ show: { place, start, durationMin, phase } }) {
  const navigation = useNavigation();
  const { dot, ink, note } = PHASES[phase];
  return (
    <Touchable onPress={() => navigation.navigate('Place', { id: place.id })} style={styles.stop}>
      <Text variant="label" color={ink} style={styles.time}>
        {start}
      </Text>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: dot }]} />
      </View>
      <Column grow style={styles.words}>
        <Text variant="strong" color={ink}>
          {place.name}
        </Text>
        <Text variant="small" color="muted">
          {[note, durationMin && `${durationMin} min`, place.area].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <PlaceThumbnail place={place} style={styles.picture} />
    </Touchable>
  );
}

/** The `shows` of `useShows`, in order down a line. */
export function ShowTimeline({ shows }) {
  return (
    <Card style={styles.card}>
      {shows.map((show) => (
        <Stop key={show.id} show={show} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.lg },
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  time: { fontVariant: ['tabular-nums'] },
  rail: {
    width: 2,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  words: { paddingVertical: space.md },
  picture: { width: 48, height: 48 },
});
