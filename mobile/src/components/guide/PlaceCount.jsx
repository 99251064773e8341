import { plural } from '../../utils/plural';
import { Text } from '../Text';

export function PlaceCount({ count }) {
  return (
    <Text variant="label" color="muted" aria-live="polite">
      {plural(count, 'place')}
    </Text>
  );
}
