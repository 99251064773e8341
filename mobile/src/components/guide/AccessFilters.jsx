import { mdiAccountMultipleOutline, mdiEarHearing, mdiWheelchairAccessibility } from '@mdi/js';

import { SENSORY_LABELS } from '../../../../core/placeCategories';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { SideScroller } from '../SideScroller';
import { Text } from '../Text';
import { WheelchairChoice } from './WheelchairChoice';

const AVOIDABLE = Object.entries({ ...SENSORY_LABELS, wet: 'Getting wet' }).filter(
  ([tag]) => tag !== 'quiet',
);

/** `onChange` gets the filters that changed. */
export function AccessFilters({ filters: { wheelchair, avoid, companion }, onChange }) {
  const toggleTag = (tag) =>
    onChange({
      avoid: avoid.includes(tag) ? avoid.filter((kept) => kept !== tag) : [...avoid, tag],
    });

  return (
    <>
      <Row wrap gap="sm">
        <Chip
          title="Wheelchair access"
          icon={mdiWheelchairAccessibility}
          chosen={Boolean(wheelchair)}
          onPress={() => onChange({ wheelchair: wheelchair ? null : 'stay' })}
        />
        <Chip
          title="Sensory needs"
          icon={mdiEarHearing}
          chosen={Boolean(avoid)}
          onPress={() => onChange({ avoid: avoid ? null : [] })}
        />
        <Chip
          title="Companion rules"
          icon={mdiAccountMultipleOutline}
          chosen={companion}
          onPress={() => onChange({ companion: !companion })}
        />
      </Row>
      {wheelchair && (
        <>
          <Text variant="label">Your wheelchair</Text>
          <WheelchairChoice
            value={wheelchair}
            onChange={(need) => onChange({ wheelchair: need })}
          />
        </>
      )}
      {avoid && (
        <>
          <Text variant="label">Leave out places with</Text>
          <SideScroller>
            {AVOIDABLE.map(([tag, title]) => (
              <Chip
                key={tag}
                title={title}
                chosen={avoid.includes(tag)}
                onPress={() => toggleTag(tag)}
              />
            ))}
          </SideScroller>
        </>
      )}
    </>
  );
}
