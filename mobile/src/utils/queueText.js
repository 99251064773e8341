/** A slot's or a reservation's return window, in park time. */
export const windowText = ({ start, end }, parkTime) =>
  `${parkTime.local(start).time}–${parkTime.local(end).time}`;

/**
 * The holders of some tickets, as in "Ann × 2, Ben": tickets bear the buyer's name unless given
 * another. A ticket that this phone has not saved yet has no name.
 */
export function holdersText(ticketIds, tickets = []) {
  const counts = new Map();
  for (const id of ticketIds) {
    const name = tickets.find((ticket) => ticket.id === id)?.holderName || 'Guest';
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].map(([name, count]) => (count > 1 ? `${name} × ${count}` : name)).join(', ');
}

/** Tells a ticket from others with the same holder. */
export const ticketText = ({ productName, shortCode }) => `${productName} · ${shortCode}`;

/** Rounds up, so that it reads 0 only when the time has come. */
export function countdownText(ms) {
  const seconds = Math.ceil(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  if (minutes >= 60) return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}
