import { mdiCrosshairsGps, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mainEntrance } from '../../../../core/placeCategories';
import { canOpenSettings, openSettings } from '../../device/settings';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { space } from '../../theme';
import { Button } from '../Button';
import { PlaceRow } from '../guide/PlaceRow';
import { PlaceSearchField } from '../guide/PlaceSearchField';
import { Notice } from '../Notice';
import { ScreenList } from '../ScreenList';
import { StateCard } from '../StateCard';
import { Text } from '../Text';

const OBSTACLES = {
  denied: 'Location is off for this app. Turn it on in Settings, or pick a place near you.',
  outside: 'You are outside the park, so pick a place to start from.',
  locating: 'Finding your location… You can pick a place instead.',
};

const SETTINGS = canOpenSettings && { title: 'Settings', onPress: openSettings };

function entranceFirst(places) {
  const entrance = mainEntrance(places);
  return entrance ? [entrance, ...places.filter((place) => place !== entrance)] : places;
}

/** Asks where the guest is. `start` is useStartingPoint's result. */
export function StartPicker({ places, start }) {
  const [text, setText] = useState('');
  const matches = usePlaceSearch(places, text);
  if (start.awaitingFix) {
    return (
      <View style={styles.waiting}>
        <StateCard message="Finding your location…" />
      </View>
    );
  }
  return (
    <ScreenList
      data={text.trim() ? matches : entranceFirst(places)}
      renderItem={({ item }) => <PlaceRow place={item} onPress={() => start.choose(item)} />}
      header={
        <>
          <Text variant="title" heading>
            Choose a starting place
          </Text>
          {start.obstacle ? (
            <Notice
              text={OBSTACLES[start.obstacle]}
              action={start.obstacle === 'denied' && SETTINGS}
            />
          ) : (
            <Button
              title="Use my location"
              icon={mdiCrosshairsGps}
              onPress={() => start.choose(null)}
            />
          )}
          <PlaceSearchField
            label="Search for a starting place"
            placeholder="Search for a place near you"
            value={text}
            onChange={setText}
          />
        </>
      }
      empty={<StateCard icon={mdiMagnify} message="No place matches. Try another name." />}
    />
  );
}

const styles = StyleSheet.create({ waiting: { paddingHorizontal: space.gutter } });
