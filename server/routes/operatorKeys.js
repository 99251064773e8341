import { newKeySchema } from '../../core/schemas/operator.js';
import * as keys from '../controllers/operatorKeys.js';

export default [
  {
    call: 'GET /operator/keys',
    summary: 'The operator keys, without their secrets',
    access: ['admin'],
    handle: keys.listKeys,
  },
  {
    call: 'POST /operator/keys',
    summary: 'Create a key with one scope',
    access: ['admin'],
    body: newKeySchema,
    status: 201,
    handle: keys.addKey,
  },
  {
    call: 'DELETE /operator/keys/:id',
    summary: 'Revoke a key',
    access: ['admin'],
    handle: keys.removeKey,
  },
];
