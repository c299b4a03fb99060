import {hash, randomBytes} from 'node:crypto';
import {sql} from 'kysely';

export const newToken = () => randomBytes(24).toString('hex');

export const hashOf = (token: string) => hash('sha256', token, 'buffer');

/** A key or a link is only as good as the user who asked for it. */
export const isActiveAdmin = sql<boolean>`(users.active and users.role = 'admin')`;
