import {hash, randomBytes} from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is too random to guess, so a plain hash is enough to store it by. */
export const hashToken = (token: string) => hash('sha256', token, 'buffer');
