import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const newKey = () => randomBytes(32);

let spareNonces = Buffer.alloc(0);

// Drawing random bytes costs as much for hundreds of nonces as for one.
function newNonce() {
  if (spareNonces.length === 0) {
    spareNonces = randomBytes(256 * NONCE_BYTES);
  }
  const nonce = spareNonces.subarray(0, NONCE_BYTES);
  spareNonces = spareNonces.subarray(NONCE_BYTES);
  return nonce;
}

/** The label binds a value to its place, so that it opens nowhere else. */
export function seal(
  key: Buffer,
  plain: Buffer | string,
  label: string,
): Buffer {
  const nonce = newNonce();
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(label));
  return Buffer.concat([
    nonce,
    cipher.update(plain),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function open(key: Buffer, sealed: Buffer, label: string): Buffer {
  const decipher = createDecipheriv(
    CIPHER,
    key,
    sealed.subarray(0, NONCE_BYTES),
    {authTagLength: TAG_BYTES},
  )
    .setAAD(Buffer.from(label))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}

/** Seals and opens one kind of value, each bound to its record's id. */
export const sealedJson = <Value>(kind: string) => ({
  seal: (key: Buffer, id: string, value: Value) =>
    seal(key, JSON.stringify(value), `${kind}/${id}`),
  open: (key: Buffer, id: string, sealed: Buffer): Value =>
    JSON.parse(open(key, sealed, `${kind}/${id}`).toString()),
});
