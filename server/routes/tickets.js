import { renameSchema } from '../../core/schemas/sales.js';
import * as tickets from '../controllers/tickets.js';

export default [
  {
    call: 'GET /tickets',
    summary: "The guest's tickets, by visit date",
    access: 'guest',
    handle: tickets.listTickets,
  },
  { call: 'GET /tickets/:id', summary: 'One ticket', access: 'guest', handle: tickets.showTicket },
  {
    call: 'PATCH /tickets/:id',
    summary: "Rename an unused ticket's holder",
    access: 'guest',
    body: renameSchema,
    handle: tickets.renameTicket,
  },
];
