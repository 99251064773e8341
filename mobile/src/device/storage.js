import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;
const ROOT = 'park-guide/';
const CACHE = 'cache/';
// Android can write a value of over 2 MB and then fail to read it back.
const LARGEST_CACHE_CHARS = 600_000;

/** Keys under `cache/` hold what the server can send again, and make way when space runs out. */
export const cacheKey = (name) => CACHE + name;
const isCache = (key) => key.includes(CACHE);

/** The saved value, or undefined when there is none or it is half written. Rejects when unreadable. */
export async function readSaved(key) {
  const text = await AsyncStorage.getItem(ROOT + key);
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

export async function removeSaved(matches) {
  const keys = await AsyncStorage.getAllKeys();
  const doomed = keys.filter((key) => key.startsWith(ROOT) && matches(key.slice(ROOT.length)));
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}

/** Resolves once the value is on the phone, and rejects when it is not. */
export async function save(key, value) {
  const text = JSON.stringify({ format: FORMAT_VERSION, value });
  if (isCache(key) && text.length > LARGEST_CACHE_CHARS) throw new Error('Too large to cache.');
  try {
    await AsyncStorage.setItem(ROOT + key, text);
  } catch (error) {
    if (isCache(key)) throw error;
    await removeSaved(isCache);
    await AsyncStorage.setItem(ROOT + key, text);
  }
}
