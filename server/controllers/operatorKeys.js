import { OperatorKey, operatorKeyRecord } from '../models/OperatorKey.js';
import { createKey, revokeKey } from '../services/operatorKeys.js';

export const listKeys = async () =>
  (await OperatorKey.find().sort('createdAt').lean()).map(operatorKeyRecord);

export const addKey = ({ operator, body }) => createKey(operator, body);

export const removeKey = ({ operator, params }) => revokeKey(operator, params.id);
