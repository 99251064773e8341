import { useLargeText } from '../../hooks/useLargeText';
import { PlacePicture } from './PlacePicture';

/** A place's picture beside its name, which gives up its room to large text. */
export function PlaceThumbnail(props) {
  return useLargeText() ? null : <PlacePicture {...props} />;
}
