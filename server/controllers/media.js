import { passRecord } from '../models/PhotoPass.js';
import { fileNameOf, mediaOf, ownMedia, unlockedMedia } from '../services/media.js';
import { takeMedia } from '../services/mediaIntake.js';
import { passesOf } from '../services/photoPasses.js';
import { sendFile } from './sendFile.js';

const PREVIEW_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };

export const listMedia = ({ userId }) => mediaOf(userId);

export const listPasses = async ({ userId }) => (await passesOf(userId)).map(passRecord);

export const receiveMedia = ({ body, file }) => takeMedia(body, file);

export async function sendPreview(call) {
  const { previewKey, kind } = await ownMedia(call.userId, call.params.id);
  await sendFile(call, { key: previewKey, contentType: PREVIEW_TYPES[kind] });
}

export async function sendThumbnail(call) {
  const { thumbnailKey } = await ownMedia(call.userId, call.params.id);
  await sendFile(call, { key: thumbnailKey, contentType: PREVIEW_TYPES.photo });
}

export const sendOriginalOf = (item, call) =>
  sendFile(call, { key: item.fullKey, contentType: item.contentType, fileName: fileNameOf(item) });

export const sendOriginal = async (call) =>
  sendOriginalOf(await unlockedMedia(call.userId, call.params.id), call);
