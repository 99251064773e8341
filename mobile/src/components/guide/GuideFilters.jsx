import { mdiHeartOutline, mdiHumanMaleHeight, mdiWheelchairAccessibility } from '@mdi/js';
import { useState } from 'react';

import { Chip } from '../Chip';
import { SideScroller } from '../SideScroller';
import { HeightDialog } from './HeightDialog';
import { WheelchairChoice } from './WheelchairChoice';

/** `onChange` gets the filters that changed. */
export function GuideFilters({ filters: { childHeightCm, wheelchair, favourites }, onChange }) {
  const [askingHeight, setAskingHeight] = useState(false);

  function setHeight(cm) {
    setAskingHeight(false);
    onChange({ childHeightCm: cm });
  }

  return (
    <>
      <SideScroller>
        <Chip
          title={childHeightCm ? `Fits ${childHeightCm} cm` : 'Child’s height'}
          icon={mdiHumanMaleHeight}
          chosen={Boolean(childHeightCm)}
          onPress={() => setAskingHeight(true)}
        />
        <Chip
          title="Wheelchair"
          icon={mdiWheelchairAccessibility}
          chosen={Boolean(wheelchair)}
          onPress={() => onChange({ wheelchair: wheelchair ? null : 'stay' })}
        />
        <Chip
          title="Favourites"
          icon={mdiHeartOutline}
          chosen={favourites}
          onPress={() => onChange({ favourites: !favourites })}
        />
      </SideScroller>
      {wheelchair && (
        <WheelchairChoice value={wheelchair} onChange={(need) => onChange({ wheelchair: need })} />
      )}
      {askingHeight && <HeightDialog value={childHeightCm} onDone={setHeight} />}
    </>
  );
}
