import { scanTicket } from '../services/gate.js';

export const scan = ({ body }) => scanTicket(body);
