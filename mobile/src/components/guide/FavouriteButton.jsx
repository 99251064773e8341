import { mdiHeart, mdiHeartOutline } from '@mdi/js';

import { useSaved } from '../../hooks/useResource';
import { favouritesResource, toggleFavourite } from '../../stores/favourites';
import { toastError } from '../../utils/toast';
import { IconButton } from '../IconButton';

export function FavouriteButton({ place }) {
  const chosen = Boolean(useSaved(favouritesResource)?.includes(place.id));

  async function toggle() {
    const saved = await toggleFavourite(place.id);
    if (!saved) toastError({ message: 'We could not save your favourites on this phone.' });
  }

  return (
    <IconButton
      role="checkbox"
      label="Favourite"
      aria-checked={chosen}
      icon={chosen ? mdiHeart : mdiHeartOutline}
      tone={chosen ? 'red' : undefined}
      onPress={toggle}
    />
  );
}
