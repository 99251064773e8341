import { notFound } from '../lib/errors.js';
import { REGISTERED, selfieRecord } from '../models/Selfie.js';
import {
  CONSENT,
  forgetSelfieOf,
  registerSelfie,
  selfieOf,
  selfiePage,
} from '../services/selfies.js';
import { sendFile } from './sendFile.js';

const forGuest = (selfie) =>
  selfie && { ...selfieRecord(selfie, '/selfie/image'), imageKey: selfie.imageKey };

const forCameras = (selfie) => ({
  change: selfie.change,
  status: selfie.imageKey ? 'registered' : 'deleted',
  ...selfieRecord(selfie, `/operator/selfies/${selfie._id}/image`),
});

async function sendImageOf(userId, call) {
  const selfie = await selfieOf(userId);
  if (!selfie) throw notFound('selfie');
  await sendFile(call, { key: selfie.imageKey, contentType: 'image/jpeg' });
}

/** Reads as the Selfie record that POST gives, and as the app's `{consent, selfie}`. */
export async function showSelfie({ userId }) {
  const selfie = forGuest(await selfieOf(userId));
  return { ...selfie, consent: CONSENT, selfie };
}

export const saveSelfie = async ({ userId, file, body }) =>
  forGuest(await registerSelfie(userId, file, body.consentVersion));

export const deleteSelfie = ({ userId }) => forgetSelfieOf(userId);

export const sendOwnImage = (call) => sendImageOf(call.userId, call);

export const sendGuestImage = (call) => sendImageOf(call.params.userId, call);

export const listSelfies = async ({ query }) =>
  (await selfiePage(query, REGISTERED)).map(forCameras);

export const listChanges = async ({ query }) => (await selfiePage(query)).map(forCameras);
