import { inboxOf, markDelivered } from '../services/localSender.js';

export default [
  {
    call: 'GET /notifications',
    summary: 'The messages that the local push sender holds for this device',
    access: 'guest',
    handle: inboxOf,
  },
  {
    call: 'DELETE /notifications/:id',
    summary: 'Confirm that this device has shown a message',
    access: 'guest',
    handle: markDelivered,
  },
];
