export function TicketUpkeep() {
  return null;
}
