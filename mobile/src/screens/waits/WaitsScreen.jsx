import { mdiClockOutline, mdiRefresh } from '@mdi/js';
import { useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { sortWaits } from '../../../../core/waits';
import { ChipChoice } from '../../components/ChipChoice';
import { PlaceRow } from '../../components/guide/PlaceRow';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StateCard } from '../../components/StateCard';
import { useResource } from '../../hooks/useResource';
import { useWaits } from '../../hooks/useWaits';
import { placesResource } from '../../stores/guide';
import { colors, size } from '../../theme';

const ORDERS = [
  { value: 'wait', title: 'Shortest wait' },
  { value: 'longest', title: 'Longest wait' },
  { value: 'name', title: 'Name' },
];

/** Every ride, and any other place that posts a wait. */
function queuesOf(places, waits) {
  if (!places || !waits) return [];
  const posted = new Set(waits.map((wait) => wait.placeId));
  return places.filter((place) => place.type === 'ride' || posted.has(place.id));
}

export default function WaitsScreen({ navigation }) {
  const places = useResource(placesResource);
  const { status, parkOpen, waitOf } = useWaits();
  const [order, setOrder] = useState('wait');
  const list = useRef(null);
  const rows = useMemo(() => {
    const queues = queuesOf(places.data, status.data);
    return sortWaits(
      queues.map((place) => ({ id: place.id, place, wait: waitOf(place) })),
      order,
    );
  }, [places.data, status.data, waitOf, order]);

  function sortBy(chosen) {
    setOrder(chosen);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      title="Wait Times"
      scroll={false}
      trailing={
        status.loading ? (
          <ActivityIndicator
            color={colors.navy}
            aria-label="Updating wait times"
            style={styles.spinner}
          />
        ) : (
          <IconButton label="Refresh wait times" icon={mdiRefresh} onPress={status.refresh} />
        )
      }
      pinned={
        <>
          <ChipChoice label="Sort by" options={ORDERS} value={order} onChange={sortBy} />
          <ResourceStatus of={places.data ? status : places} what="wait times" />
        </>
      }
    >
      <ScreenList
        ref={list}
        data={rows}
        onRefresh={status.refresh}
        header={
          !parkOpen && (
            <Notice
              icon={mdiClockOutline}
              text="The park is closed now. Waits return when it opens."
            />
          )
        }
        empty={
          places.data &&
          status.data && (
            <StateCard
              icon={mdiClockOutline}
              message="The park has not posted any waits yet."
              action={{ title: 'Browse the guide', onPress: () => navigation.navigate('Guide') }}
            />
          )
        }
        renderItem={({ item: { place, wait } }) => (
          <PlaceRow
            place={place}
            wait={wait}
            detail={wait.updated}
            onPress={() => navigation.navigate('Place', { id: place.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { width: size.target, height: size.target } });
