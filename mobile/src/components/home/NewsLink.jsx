import {
  mdiCameraOutline,
  mdiImageMultipleOutline,
  mdiMapMarkerOutline,
  mdiOpenInNew,
  mdiTicketConfirmationOutline,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';

import { useResource, useSaved } from '../../hooks/useResource';
import { placesResource } from '../../stores/guide';
import { productsResource } from '../../stores/shop';
import { toastError } from '../../utils/toast';
import { Button } from '../Button';

const SOLD_AT = {
  ticket: { screen: 'Shop', title: 'Get tickets', icon: mdiTicketConfirmationOutline },
  photoPass: { screen: 'PhotoPass', title: 'Get a Photo+ Pass', icon: mdiCameraOutline },
  print: { screen: 'Media', title: 'Choose a photo to print', icon: mdiImageMultipleOutline },
};

function ProductLink({ id }) {
  const navigation = useNavigation();
  const { data, error } = useResource(productsResource);
  if (!data && !error) return null;
  const { screen, ...look } = SOLD_AT[data?.find((product) => product.id === id)?.kind ?? 'ticket'];
  return <Button {...look} onPress={() => navigation.navigate(screen, { productId: id })} />;
}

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
  if (kind === 'product') return <ProductLink id={id} />;
  if (kind !== 'https') return null;
  return (
    <Button
      title="Open the website"
      icon={mdiOpenInNew}
      onPress={() => openURL(target).catch(toastError)}
    />
  );
}
