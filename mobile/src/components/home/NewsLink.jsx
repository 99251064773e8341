import { mdiMapMarkerOutline, mdiOpenInNew, mdiTicketConfirmationOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';

import { useSaved } from '../../hooks/useResource';
import { placesResource } from '../../stores/guide';
import { toastError } from '../../utils/toast';
import { Button } from '../Button';

/** The button for a `linkTarget`: `place:<id>`, `product:<id>` or an https address. */
export function NewsLink({ target }) {
  const navigation = useNavigation();
  const places = useSaved(placesResource);
  const [, kind, id] = /^(\w+):(.+)$/.exec(target) ?? [];

  if (kind === 'place') {
    const name = places?.find((place) => place.id === id)?.name ?? 'this place';
    return (
      <Button
        title={`See ${name}`}
        icon={mdiMapMarkerOutline}
        onPress={() => navigation.navigate('Place', { id })}
      />
    );
  }
  if (kind === 'product') {
    return (
      <Button
        title="Get tickets"
        icon={mdiTicketConfirmationOutline}
        onPress={() => navigation.navigate('Shop', { productId: id })}
      />
    );
  }
  if (kind !== 'https') return null;
  return (
    <Button
      title="Open the website"
      icon={mdiOpenInNew}
      onPress={() => openURL(target).catch(toastError)}
    />
  );
}
