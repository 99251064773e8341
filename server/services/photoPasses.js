import { HttpError } from '../lib/errors.js';
import { PhotoPass } from '../models/PhotoPass.js';

export const passesOf = (userId, session) =>
  PhotoPass.collection.find({ userId }, { session }).sort({ validFrom: 1 }).toArray();

export const passRequired = (date) =>
  new HttpError(403, 'passRequired', `You need a Photo+ Pass that covers ${date}.`, { date });
