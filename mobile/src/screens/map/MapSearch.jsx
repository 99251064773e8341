import { mdiClose, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { lookOf } from '../../config/placeLooks';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { space } from '../../theme';

const MOST_RESULTS = 20;
/** The share of the screen that stays above the keyboard. */
const LIST_SHARE = 0.36;

export function MapSearch({ places, onChoose }) {
  const [text, setText] = useState('');
  const results = usePlaceSearch(places, text);
  const maxHeight = useWindowDimensions().height * LIST_SHARE;
  // The search trails the typing, and until it catches up it gives every place.
  const searching = text.trim() !== '' && results !== places;

  function choose(place) {
    Keyboard.dismiss();
    setText('');
    onChoose(place.id);
  }

  return (
    <>
      <Field
        hideLabel
        label="Search the map"
        placeholder="Search the map"
        icon={mdiMagnify}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => searching && results[0] && choose(results[0])}
        trailing={
          text !== '' && (
            <IconButton
              label="Clear the search"
              icon={mdiClose}
              onPress={() => setText('')}
              style={styles.clear}
            />
          )
        }
      />
      {searching && (
        <Card style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight }}
            contentContainerStyle={styles.list}
          >
            {results.slice(0, MOST_RESULTS).map((place) => {
              const { icon, tone, label } = lookOf(place);
              const detail = [label, place.area].filter(Boolean).join(' · ');
              return (
                <MenuRow
                  key={place.id}
                  icon={icon}
                  tone={tone}
                  title={place.name}
                  detail={detail}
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
  clear: { borderWidth: 0, marginRight: space.xs },
  card: { padding: 0, overflow: 'hidden' },
  list: { gap: space.md, padding: space.md },
});
