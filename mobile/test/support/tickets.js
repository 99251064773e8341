import { phone } from './phone';

/** Buys today's day tickets behind the app's back, one for each name. */
export async function issueTickets(guest, holderNames, visitDate = '2027-07-10') {
  const lines = [{ productId: 'day', qty: holderNames.length, holderNames }];
  const order = await guest.post('/orders', { visitDate, lines });
  const { receipt } = await guest.post('/demo/receipts', { orderId: order.id });
  return (await guest.post(`/orders/${order.id}/payment`, { outcome: 'paid', receipt })).tickets;
}

export const isOnPhone = (ticket) => [...phone.storage.values()].join().includes(ticket.qrPayload);

/** The payload that the QR code on show was drawn from. */
export async function shownPayload(screen) {
  const code = await screen.findByLabelText('Ticket QR code');
  return code.find(({ props }) => props.quietZone > 0).props.value;
}
