import { isActive } from '../../../core/queue';
import { parkResource } from '../stores/park';
import { groupsResource, reservationsResource } from '../stores/queue';
import { ticketsResource } from '../stores/tickets';
import { useParkClock } from './useParkClock';
import { useResource } from './useResource';

/**
 * The guest's `tickets`, `groups` and `active` reservations, with the park's `clock`. Until `ready`,
 * `status` is the resource that is still missing; after that, one whose refresh failed, if any.
 */
export function useQueueData(...more) {
  const clock = useParkClock();
  const tickets = useResource(ticketsResource);
  const groups = useResource(groupsResource);
  const reservations = useResource(reservationsResource);
  const all = [groups, tickets, reservations, useResource(parkResource), ...more];
  const missing = all.find(({ data }) => !data);
  const refresh = () => Promise.all(all.map((resource) => resource.refresh()));
  return {
    ready: !missing,
    status: { ...(missing ?? all.find(({ error }) => error) ?? groups), refresh },
    clock,
    tickets: tickets.data,
    groups: groups.data,
    active: reservations.data?.filter((reservation) => isActive(reservation, clock.now)),
  };
}
