import { createPrivateKey, createPublicKey, generateKeyPairSync, randomBytes } from 'node:crypto';

const PRIVATE_DER = { format: 'der', type: 'pkcs8' };

/** One entry of `TICKET_KEYS`: an id from 1 to 255, a colon, and an Ed25519 key in base64. */
export function generateTicketKey(id) {
  const { privateKey } = generateKeyPairSync('ed25519');
  return `${id}:${privateKey.export(PRIVATE_DER).toString('base64')}`;
}

/** OpenSSL's own errors say nothing that an operator can act on. */
function opened(create, source, fault) {
  try {
    return create(source);
  } catch {
    throw new Error(fault);
  }
}

/** Comma-separated entries to `[{id, privateKey, publicKey}]`. The first signs; all verify. */
export function parseTicketKeys(text) {
  const keys = text.split(',').map((entry) => {
    const [, id, der] = entry.trim().match(/^(\d{1,3}):(\S+)$/) ?? [];
    if (!(id >= 1 && id <= 255)) throw new Error('each entry is ID:KEY, with an id from 1 to 255');
    const privateKey = opened(
      createPrivateKey,
      { key: Buffer.from(der, 'base64'), ...PRIVATE_DER },
      `key ${id} is damaged or cut short; copy it as the secrets command printed it`,
    );
    if (privateKey.asymmetricKeyType !== 'ed25519') throw new Error(`key ${id} is not Ed25519`);
    return { id: Number(id), privateKey, publicKey: createPublicKey(privateKey) };
  });
  if (new Set(keys.map(({ id }) => id)).size < keys.length) throw new Error('an id is repeated');
  return keys;
}

/** The payment system's P-256 public key, in PEM. Line breaks may be written `\n`. */
export function parsePaymentKey(pem) {
  const key = opened(
    createPublicKey,
    pem.replaceAll('\\n', '\n'),
    'is not a key in PEM; give all of it, from -----BEGIN to END, in double quotes',
  );
  if (key.asymmetricKeyDetails.namedCurve !== 'prime256v1') throw new Error('needs a P-256 key');
  return key;
}

/** The secrets that a server makes for itself, by the names of their settings. */
export const generateServerSecrets = () => ({
  JWT_SECRET: randomBytes(32).toString('base64url'),
  OPERATOR_KEY: randomBytes(24).toString('base64url'),
  TICKET_KEYS: generateTicketKey(1),
});
