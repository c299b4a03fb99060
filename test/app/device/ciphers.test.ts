import {gcm} from '@noble/ciphers/aes.js';
import {argon2id} from '@noble/hashes/argon2.js';
import fc from 'fast-check';
import {nodeCiphers as ciphers} from './nodeCiphers';

const key = ciphers.randomBytes(32);
const utf8 = (text: string) => ciphers.toBytes(text, 'utf8');

test('what is sealed opens again, here and in another AES-GCM library', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.string(), (bytes, label) => {
      const sealed = ciphers.seal(key, bytes, label);
      const other = gcm(key, sealed.slice(0, 12), utf8(label));
      expect(ciphers.open(key, sealed, label)).toEqual(bytes);
      expect(other.decrypt(sealed.slice(12))).toEqual(bytes);
    }),
  );
});

test('each sealing takes a fresh nonce', () => {
  const nonces = Array.from({length: 100}, () =>
    ciphers.seal(key, utf8('same'), 'label').slice(0, 12).join(),
  );
  expect(new Set(nonces).size).toBe(100);
});

test('another key or label does not open a value', () => {
  const sealed = ciphers.seal(key, utf8('Rosa'), 'applicant/1');
  expect(() => ciphers.open(key, sealed, 'applicant/2')).toThrow();
  expect(() =>
    ciphers.open(ciphers.randomBytes(32), sealed, 'applicant/1'),
  ).toThrow();
});

test.each(['', 'Rosa'])('a changed or shortened %j does not open', text => {
  const sealed = ciphers.seal(key, utf8(text), 'label');
  for (const index of sealed.keys()) {
    const changed = sealed.map((byte, at) => (at === index ? byte + 1 : byte));
    expect(() => ciphers.open(key, changed, 'label')).toThrow();
    expect(() => ciphers.open(key, sealed.slice(0, index), 'label')).toThrow();
  }
});

test('Argon2id agrees with another library at the same cost', async () => {
  const salt = ciphers.randomBytes(16);
  const cost = {memoryKiB: 64, passes: 3, parallelism: 2};
  expect(await ciphers.argon2id(utf8('secret'), salt, cost)).toEqual(
    argon2id(utf8('secret'), salt, {m: 64, t: 3, p: 2, dkLen: 32}),
  );
});

test('SHA-256 gives the published digest of "abc"', () => {
  expect(ciphers.toText(ciphers.sha256(utf8('abc')), 'hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
