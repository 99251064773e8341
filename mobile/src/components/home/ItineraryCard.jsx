import { mdiMapMarkerPath } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useItineraries } from '../../hooks/useItineraries';
import { shortDate } from '../../utils/dateText';
import { plural } from '../../utils/plural';
import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

function progressOf({ date, stops }, today) {
  const next = stops.find(({ done, plannedAt }) => !done && plannedAt);
  if (date === today && next) return `Next: ${next.name} at ${next.plannedAt}`;
  return `${date === today ? 'Today' : shortDate(date)} · ${plural(stops.length, 'stop')}`;
}

export function ItineraryCard() {
  const navigation = useNavigation();
  const { plans, today } = useItineraries();
  const [plan] = plans;
  return (
    <Card look="cream">
      <MenuRow
        icon={mdiMapMarkerPath}
        tone="orange"
        title={plan ? 'Your itinerary' : 'Start itinerary'}
        detail={
          plan ? progressOf(plan, today) : 'Answer a few questions and get a plan for your day'
        }
        label={plan ? undefined : 'Start itinerary'}
        onPress={() => navigation.navigate(plan ? 'Itinerary' : 'ItinerarySetup')}
      />
    </Card>
  );
}
