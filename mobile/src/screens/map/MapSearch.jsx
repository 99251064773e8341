import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { PlaceSearchField } from '../../components/guide/PlaceSearchField';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { lookOf, whatAndWhere } from '../../config/placeLooks';
import { useCloseOnBack } from '../../hooks/useCloseOnBack';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { space } from '../../theme';

const MOST_RESULTS = 20;
/** The share of the screen that stays above the keyboard. */
const LIST_SHARE = 0.36;

export function MapSearch({ places, onChoose }) {
  const [text, setText] = useState('');
  // Indexing the places while the map loads would delay it, and most guests never search here.
  const [touched, setTouched] = useState(false);
  const searching = text.trim() !== '';
  const results = usePlaceSearch(touched || searching ? places : undefined, text);
  const maxHeight = useWindowDimensions().height * LIST_SHARE;
  useCloseOnBack(text !== '', () => setText(''));

  function choose(place) {
    Keyboard.dismiss();
    setText('');
    onChoose(place.id);
  }

  return (
    <>
      <PlaceSearchField
        label="Search the map"
        placeholder="Search the map"
        value={text}
        onChange={setText}
        onFocus={() => setTouched(true)}
        onSubmitEditing={() => searching && results[0] && choose(results[0])}
      />
      {searching && (
        <Card style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight }}
            contentContainerStyle={styles.list}
          >
            {results.slice(0, MOST_RESULTS).map((place) => {
              const { icon, tone } = lookOf(place);
              return (
                <MenuRow
                  key={place.id}
                  icon={icon}
                  tone={tone}
                  title={place.name}
                  detail={whatAndWhere(place)}
                  onPress={() => choose(place)}
                />
              );
            })}
            {results.length === 0 && (
              <Text color="muted" role="status">
                Nothing on the map matches. Try another word.
              </Text>
            )}
          </ScrollView>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  list: { gap: space.md, padding: space.md },
});
