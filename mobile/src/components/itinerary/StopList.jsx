import { mdiMapMarkerPath, mdiUpdate } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { editItinerary } from '../../hooks/useItineraries';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource } from '../../hooks/useResource';
import { placesResource } from '../../stores/guide';
import { toastDone } from '../../utils/toast';
import { Button } from '../Button';
import { Column } from '../Column';
import { StateCard } from '../StateCard';
import { PlanNotices } from './PlanNotices';
import { StopCard } from './StopCard';

const swapped = (stops, a, b) => stops.map((stop, at) => stops[at === a ? b : at === b ? a : at]);

/** A plan's stops and the controls that change them, which are off while it is `locked`. */
export function StopList({ plan, locked }) {
  const navigation = useNavigation();
  const { parkTime, today, now } = useParkClock();
  const placesById = new Map(useResource(placesResource).data?.map((place) => [place.id, place]));
  const { stops, date } = plan;
  const [save, busy] = useAction(async (wanted, afterwards) => {
    await editItinerary(plan, { stops: wanted });
    afterwards?.();
  });

  const mover = (from, to) =>
    stops[to] &&
    (() =>
      save(swapped(stops, from, to), () =>
        AccessibilityInfo.announceForAccessibility(
          `${stops[from].name} is now stop ${to + 1} of ${stops.length}.`,
        ),
      ));
  const toggle = (stop) =>
    save(stops.map((other) => (other === stop ? { ...stop, done: !stop.done } : other)));
  const remove = (stop) =>
    save(
      stops.filter((other) => other !== stop),
      () => toastDone(`${stop.name} is removed.`),
    );

  return (
    <>
      <PlanNotices plan={plan} day={parkTime?.dayOn(date)} placesById={placesById} />
      {stops.length === 0 && (
        <StateCard icon={mdiMapMarkerPath} message="No stops are left. Add one, or plan again." />
      )}
      {date === today && parkTime.isOpen(now) && stops.some(({ done }) => !done) && (
        <Button
          small
          title="Update times from now"
          icon={mdiUpdate}
          look="secondary"
          disabled={locked}
          onPress={() => save(stops)}
        />
      )}
      <Column gap="sm" aria-busy={busy} style={busy && styles.saving}>
        {stops.map((stop, index) => (
          <StopCard
            key={stop.placeId}
            stop={stop}
            place={placesById.get(stop.placeId)}
            locked={locked}
            onOpen={() => navigation.navigate('Place', { id: stop.placeId })}
            onToggle={() => toggle(stop)}
            onUp={mover(index, index - 1)}
            onDown={mover(index, index + 1)}
            onRemove={() => remove(stop)}
          />
        ))}
      </Column>
    </>
  );
}

// Dimmed rather than disabled, which would take the focus from the button that was just pressed.
const styles = StyleSheet.create({ saving: { opacity: 0.6 } });
