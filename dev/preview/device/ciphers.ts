import {gcm} from '@noble/ciphers/aes.js';
import {managedNonce} from '@noble/ciphers/utils.js';
import {argon2idAsync} from '@noble/hashes/argon2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';
import type {Ciphers} from '@core/device/storage';

const aesGcm = managedNonce(gcm);
const utf8 = new TextDecoder('utf-8', {ignoreBOM: true});

const TO_BYTES = {utf8: utf8ToBytes, base64: toByteArray, hex: hexToBytes};
const TO_TEXT = {
  utf8: (bytes: Uint8Array) => utf8.decode(bytes),
  base64: fromByteArray,
  hex: bytesToHex,
};

export const ciphers: Ciphers = {
  randomBytes,
  randomUuid: () => crypto.randomUUID(),
  seal: (key, plain, label) => aesGcm(key, utf8ToBytes(label)).encrypt(plain),
  open: (key, sealed, label) => aesGcm(key, utf8ToBytes(label)).decrypt(sealed),
  sha256,
  argon2id: (secret, salt, {memoryKiB, passes, parallelism}) =>
    argon2idAsync(secret, salt, {m: memoryKiB, t: passes, p: parallelism}),
  toBytes: (text, encoding) => TO_BYTES[encoding](text),
  toText: (bytes, encoding) => TO_TEXT[encoding](bytes),
};
