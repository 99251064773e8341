// The rules of boarding groups and the virtual queue that the app and the server share.
export const MAX_PARTY = 8;
export const MAX_GROUP_NAME = 40;

/** Guests book rides after the gate has used their ticket, so that ticket still counts. */
export const canQueue = ({ status, visitDate }, today) =>
  (status === 'valid' || status === 'used') && visitDate >= today;

/** Why these tickets cannot ride together on `date`, as `{code, message}`, or null. */
export function partyFault(tickets, date, today) {
  if (tickets.length > MAX_PARTY) {
    return { code: 'partyTooLarge', message: `A party holds up to ${MAX_PARTY} tickets.` };
  }
  for (const ticket of tickets) {
    const whose = ticket.holderName ? `${ticket.holderName}'s ticket` : 'That ticket';
    if (!canQueue(ticket, today)) {
      const why = ticket.status === 'refunded' ? 'was refunded' : 'has expired';
      return { code: 'ticketNotValid', message: `${whose} ${why}.` };
    }
    if (ticket.visitDate !== date) {
      return { code: 'wrongDate', message: `${whose} is for another date.` };
    }
  }
  return null;
}

export const sameMembers = (ids, others) =>
  ids.length === others.length && ids.every((id) => others.includes(id));

export const placesLeft = ({ capacity, booked }) => Math.max(0, capacity - booked);

export const hasStarted = ({ start }, now) => +new Date(start) <= now;
export const hasEnded = ({ end }, now) => +new Date(end) <= now;

/** A reservation's status at `now`, which may be later than its last change. */
export const reservationStatus = (reservation, now) =>
  reservation.status === 'booked' && hasEnded(reservation, now) ? 'missed' : reservation.status;

export const isActive = (reservation, now) => reservationStatus(reservation, now) === 'booked';
