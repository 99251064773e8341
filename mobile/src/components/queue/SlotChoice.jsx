import { mdiClockRemoveOutline } from '@mdi/js';

import { hasStarted, placesLeft } from '../../../../core/queue';
import { plural } from '../../utils/plural';
import { windowText } from '../../utils/queueText';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { StateCard } from '../StateCard';

/** The open slots, each with its places left. */
export function SlotChoice({ slots, clock: { now, parkTime }, value, onChange }) {
  if (slots.length === 0) {
    return (
      <StateCard
        icon={mdiClockRemoveOutline}
        title="No times left today"
        message="Try another ride, or look again later: other guests sometimes cancel."
      />
    );
  }
  return (
    <Card role="radiogroup" aria-label="Return window">
      {slots.map((slot) => {
        const left = `${plural(placesLeft(slot), 'place')} left`;
        return (
          <ChoiceRow
            key={slot.id}
            role="radio"
            title={windowText(slot, parkTime)}
            detail={hasStarted(slot, now) ? `${left} · Open now, no cancelling` : left}
            chosen={slot.id === value}
            onChange={() => onChange(slot.id)}
          />
        );
      })}
    </Card>
  );
}
