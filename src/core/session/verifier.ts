import type {Argon2Cost, Ciphers} from '../device/storage';

// OWASP's recommended minimum, which a cheap phone can still afford.
const COST: Argon2Cost = {memoryKiB: 19_456, passes: 2, parallelism: 1};
const SALT_BYTES = 16;

/** Checks a password or PIN without holding it. */
export interface Verifier {
  cost: Argon2Cost;
  salt: string;
  hash: string;
}

async function hashOf(
  ciphers: Ciphers,
  {cost, salt}: Omit<Verifier, 'hash'>,
  secret: string,
) {
  const typed = ciphers.toBytes(secret.normalize('NFKC'), 'utf8');
  return ciphers.toText(
    await ciphers.argon2id(typed, ciphers.toBytes(salt, 'base64'), cost),
    'base64',
  );
}

export async function makeVerifier(
  ciphers: Ciphers,
  secret: string,
): Promise<Verifier> {
  const recipe = {
    cost: COST,
    salt: ciphers.toText(ciphers.randomBytes(SALT_BYTES), 'base64'),
  };
  return {...recipe, hash: await hashOf(ciphers, recipe, secret)};
}

export const matches = async (
  ciphers: Ciphers,
  verifier: Verifier,
  secret: string,
) => (await hashOf(ciphers, verifier, secret)) === verifier.hash;
