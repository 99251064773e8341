import { PLACE_TYPE_CHOICES } from '../../config/placeLooks';
import { ChipChoice } from '../ChipChoice';
import { PlaceSearchField } from './PlaceSearchField';

/** The search box and the types of place, for `usePlaceFinder`'s `filters` and `change`. */
export function PlaceFinderBar({ filters, change }) {
  return (
    <>
      <PlaceSearchField value={filters.text} onChange={(text) => change({ text })} />
      <ChipChoice
        label="Type of place"
        options={PLACE_TYPE_CHOICES}
        value={filters.type}
        onChange={(type) => change({ type })}
      />
    </>
  );
}
