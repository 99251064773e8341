import { MINUTE_MS } from '../../../core/dates';
import { parkResource } from '../stores/park';
import { mediaResource } from '../stores/photos';
import { useParkClock } from './useParkClock';
import { useResource } from './useResource';
import { useSignedIn } from './useSignedIn';

// A guest who opens their pictures has often just stepped off a ride.
const POLL_MS = 10_000;

/** The guest's unexpired `media`, its `status` for a ResourceStatus, and the park's `clock`. */
export function useMedia() {
  const signedIn = useSignedIn();
  const clock = useParkClock(MINUTE_MS);
  const park = useResource(parkResource);
  const all = useResource(mediaResource, { pollMs: POLL_MS });
  const status = clock.parkTime ? all : park;
  const known = (signedIn && clock.parkTime && all.data) || [];
  return {
    media: known.filter(({ expiresAt }) => Date.parse(expiresAt) > clock.now),
    status,
    clock,
  };
}
