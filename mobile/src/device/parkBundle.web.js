// A first visit on the web is always online, and the service worker then keeps the park's files.
export const snapshotOf = () => undefined;

export const pictureSource = (path) => ({ uri: path });

export const parkFileUri = async (name) => `${window.location.origin}/park/${name}`;

export async function parkJson(name) {
  const reply = await fetch(await parkFileUri(name));
  if (!reply.ok) throw new Error(`The park has no ${name}.`);
  return reply.json();
}
