/** A ticket's status on the park's `today`, which may be later than the phone's last sync. */
export const statusOn = (ticket, today) =>
  ticket.status === 'valid' && ticket.visitDate < today ? 'expired' : ticket.status;

/** The tickets that go through the gate together. */
export const partyOn = (tickets, date) => tickets.filter((ticket) => ticket.visitDate === date);

/** Tickets as visits, each `{date, party}`: `upcoming` soonest first, and `past` latest first. */
export function visitsOf(tickets, today) {
  const parties = new Map();
  for (const ticket of tickets) {
    if (!parties.has(ticket.visitDate)) parties.set(ticket.visitDate, []);
    parties.get(ticket.visitDate).push(ticket);
  }
  const visits = [...parties.keys()].sort().map((date) => ({ date, party: parties.get(date) }));
  return {
    upcoming: visits.filter(({ date }) => !today || date >= today),
    past: visits.filter(({ date }) => date < today).reverse(),
  };
}
