import type {Ciphers} from '../storage';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const DERIVED_KEY_BYTES = 32;

export type Encodings = Pick<Ciphers, 'toBytes' | 'toText'>;

interface BufferClass<B> {
  from(bytes: Uint8Array): B;
  concat(parts: Uint8Array[]): B;
}

type CreateGcm<B, Tagging> = (
  algorithm: typeof ALGORITHM,
  key: Uint8Array,
  nonce: Uint8Array,
  options: {authTagLength: number},
) => Tagging & {
  setAAD(label: B): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
};

/** The part of Node's crypto API that react-native-quick-crypto gives us. */
interface NodeCrypto<B> {
  randomBytes(length: number): Uint8Array;
  randomUUID(): string;
  createCipheriv: CreateGcm<B, {getAuthTag(): Uint8Array}>;
  createDecipheriv: CreateGcm<B, {setAuthTag(tag: B): unknown}>;
  createHash(algorithm: 'sha256'): {
    update(bytes: Uint8Array): {digest(): Uint8Array};
  };
  argon2(
    algorithm: 'argon2id',
    parameters: {
      message: Uint8Array;
      nonce: Uint8Array;
      memory: number;
      passes: number;
      parallelism: number;
      tagLength: number;
    },
    done: (error: Error | null, key: Uint8Array) => void,
  ): void;
}

// A Buffer's `slice` shares memory and its JSON differs, so none gets out.
const plain = (bytes: Uint8Array) => new Uint8Array(bytes);

export function createCiphers<B extends Uint8Array>(
  crypto: NodeCrypto<B>,
  Buffer: BufferClass<B>,
  encodings: Encodings,
): Ciphers {
  const bytesOf = (label: string) =>
    Buffer.from(encodings.toBytes(label, 'utf8'));

  return {
    ...encodings,
    randomBytes: length => plain(crypto.randomBytes(length)),
    randomUuid: () => crypto.randomUUID(),

    seal(key, bytes, label) {
      const nonce = crypto.randomBytes(NONCE_BYTES);
      const cipher = crypto.createCipheriv(ALGORITHM, key, nonce, {
        authTagLength: TAG_BYTES,
      });
      cipher.setAAD(bytesOf(label));
      const ciphertext = [cipher.update(bytes), cipher.final()];
      return plain(Buffer.concat([nonce, ...ciphertext, cipher.getAuthTag()]));
    },

    open(key, sealed, label) {
      if (sealed.length < NONCE_BYTES + TAG_BYTES) {
        throw new Error('The sealed value is cut short');
      }
      const nonce = sealed.subarray(0, NONCE_BYTES);
      const decipher = crypto.createDecipheriv(ALGORITHM, key, nonce, {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(bytesOf(label));
      decipher.setAuthTag(Buffer.from(sealed.subarray(-TAG_BYTES)));
      const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      return plain(Buffer.concat([bytes, decipher.final()]));
    },

    sha256: bytes => plain(crypto.createHash('sha256').update(bytes).digest()),

    argon2id: (secret, salt, {memoryKiB, passes, parallelism}) =>
      new Promise((resolve, reject) =>
        crypto.argon2(
          'argon2id',
          {
            message: secret,
            nonce: salt,
            memory: memoryKiB,
            passes,
            parallelism,
            tagLength: DERIVED_KEY_BYTES,
          },
          (error, key) => (error ? reject(error) : resolve(plain(key))),
        ),
      ),
  };
}
