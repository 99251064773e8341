import { MINUTE_MS } from '../../../core/dates';
import { parkResource } from '../stores/park';
import { mediaResource } from '../stores/photos';
import { useParkClock } from './useParkClock';
import { useResource } from './useResource';
import { useSignedIn } from './useSignedIn';

/** The guest's unexpired `media`, its `status` for a ResourceStatus, and the park's `clock`. */
export function useMedia(pollMs = MINUTE_MS) {
  const signedIn = useSignedIn();
  const clock = useParkClock(MINUTE_MS);
  const park = useResource(parkResource);
  const all = useResource(mediaResource, { pollMs });
  const status = clock.parkTime ? all : park;
  const known = (signedIn && clock.parkTime && all.data) || [];
  return {
    media: known.filter(({ expiresAt }) => Date.parse(expiresAt) > clock.now),
    status,
    clock,
  };
}
