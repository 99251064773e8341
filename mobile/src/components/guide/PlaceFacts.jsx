import { heightLabel } from '../../../../core/heightRule';
import { THRILL_LABELS } from '../../../../core/placeCategories';
import { useParkClock } from '../../hooks/useParkClock';
import { hoursText } from '../../utils/dateText';
import { Card } from '../Card';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

const DINING_STYLES = { quick: 'Counter service', sitDown: 'Table service' };

function factsOf(place, day) {
  const timed = place.type === 'ride' || place.type === 'show';
  return [
    ['Hours today', day && hoursText(day.closed ? day : (place.hours ?? day))],
    ['Height', heightLabel(place)],
    ['Thrill', place.type === 'ride' && THRILL_LABELS[place.thrill]],
    ['Duration', timed && place.durationMin && `About ${place.durationMin} min`],
    ['Dining', DINING_STYLES[place.diningStyle]],
  ].filter(([, value]) => value);
}

export function PlaceFacts({ place }) {
  const { parkTime, today } = useParkClock();
  const facts = factsOf(place, parkTime?.dayOn(today));
  if (facts.length === 0) return null;
  return (
    <Card>
      <Text variant="title" heading>
        Good to know
      </Text>
      {facts.map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
