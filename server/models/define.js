import { randomUUID } from 'node:crypto';

import mongoose from 'mongoose';

/** Declares a model with a random string id. `indexes` holds `[fields, options]` pairs. */
export function defineModel(name, fields, indexes = []) {
  const schema = new mongoose.Schema(
    { _id: { type: String, default: () => randomUUID() }, ...fields },
    { versionKey: false },
  );
  for (const [keys, options] of indexes) schema.index(keys, options);
  return mongoose.model(name, schema);
}
