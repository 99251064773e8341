import { defineModel } from './define.js';

/** The last published form of every place, so that old records outlive its row in the folder. */
export const KnownPlace = defineModel('KnownPlace', { place: { type: Object, required: true } });
