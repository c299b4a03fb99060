import {hash, verify} from '@node-rs/argon2';
import {
  MIN_PASSWORD_LENGTH,
  passwordProblem,
} from '@vereda/domain/accounts/secrets';
import {Refusal} from '@vereda/domain/wire/errors';

// Keyboards differ in how they compose an accent.
const asTyped = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(asTyped(password));

export async function hashChosenPassword(password: string, email: string) {
  if (passwordProblem(password, email)) {
    throw new Refusal(
      'weak_password',
      `Choose a password of ${MIN_PASSWORD_LENGTH} characters or more that is hard to guess.`,
    );
  }
  return hashPassword(password);
}

/** Takes as long with no stored hash as with one, so that timing reveals no account. */
export const isPassword = (
  password: string,
  storedHash: string | null | undefined,
) =>
  storedHash
    ? verify(storedHash, asTyped(password))
    : hashPassword(password).then(() => false);
