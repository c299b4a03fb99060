import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they compose an accent.
const asTyped = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(asTyped(password));

/** Takes as long with no stored hash as with one, so that timing reveals no account. */
export const isPassword = (
  password: string,
  storedHash: string | null | undefined,
) =>
  storedHash
    ? verify(storedHash, asTyped(password))
    : hashPassword(password).then(() => false);
