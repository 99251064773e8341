import path from 'node:path';

import { findNodeAtLocation, getNodeValue, parseTree, printParseErrorCode } from 'jsonc-parser';

import { readParkFile } from './readFile.js';

export const SETTINGS_FILE = 'park.json';
const MAX_MEGABYTES = 2;

const inWords = (code) => code.replace(/\B[A-Z]/g, ' $&').toLowerCase();

const keyName = (keys) =>
  keys
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, '');

function parsed(text) {
  const errors = [];
  try {
    const tree = parseTree(text, errors, { allowTrailingComma: true });
    return { tree, errors, value: tree && getNodeValue(tree) };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/**
 * Parses park.json, keeping the line of every key. Gives `{fault: [cause, line]}`, or
 * `{value, at}`, where `at(keys, cause)` is the `[cause, line]` of a finding about that key.
 */
export async function openSettingsFile(dir) {
  const { bytes, cause } = await readParkFile(path.join(dir, SETTINGS_FILE), MAX_MEGABYTES);
  if (!bytes) return { fault: [cause] };
  const text = new TextDecoder().decode(bytes);
  const lineAt = (offset) => text.slice(0, offset).split('\n').length;
  if (text.includes('\ufffd')) {
    return { fault: ['The text is not UTF-8. Save it as UTF-8.', lineAt(text.indexOf('\ufffd'))] };
  }

  const { tree, errors, value } = parsed(text) ?? {};
  if (!errors) return { fault: ['The JSON is nested too deeply.'] };
  if (errors.length > 0) {
    const [{ error, offset }] = errors;
    return { fault: [`This is not JSON: ${inWords(printParseErrorCode(error))}.`, lineAt(offset)] };
  }

  // A missing key is reported on the line of the object that lacks it.
  const nodeAt = (keys) => findNodeAtLocation(tree, keys) ?? nodeAt(keys.slice(0, -1));
  const at = (keys, text) => [
    keys.length > 0 ? `${keyName(keys)}: ${text}` : text,
    lineAt(nodeAt(keys).offset),
  ];
  return { value, at };
}
