import TicketQrScreen from '../../screens/tickets/TicketQrScreen';
import TicketsScreen from '../../screens/tickets/TicketsScreen';

// Both load with the app, so that nothing stands between a guest at the gate and their code.
export default {
  Tickets: { title: 'Tickets', path: 'tickets', screen: TicketsScreen },
  TicketQr: { title: 'Your ticket', path: 'tickets/:id', fullScreen: true, screen: TicketQrScreen },
};
