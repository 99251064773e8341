import { MINUTE_MS } from '../../../../core/dates';
import { useInForeground } from '../../hooks/useIsActive';
import { useKeptFresh } from '../../hooks/useResource';
import { ticketsResource } from '../../stores/tickets';

/** Saves the guest's tickets whenever there is signal, whichever screen is open. */
export function TicketUpkeep() {
  useKeptFresh(ticketsResource, useInForeground(), 5 * MINUTE_MS);
  return null;
}
