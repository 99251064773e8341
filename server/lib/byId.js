/** Reads a model's documents with these ids, as a Map. `options` are the driver's. */
export async function byId(model, ids, options) {
  if (ids.length === 0) return new Map();
  const found = await model.collection.find({ _id: { $in: ids } }, options).toArray();
  return new Map(found.map((document) => [document._id, document]));
}
