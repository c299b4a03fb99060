import {sql} from 'kysely';
import {z} from 'zod';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Subject} from '../platform/subject';

export const health: Subject = {
  routes({fastify}, {db}) {
    fastify.route({
      // Phones probe with HEAD to tell a live network from a captive one.
      method: ['GET', 'HEAD'],
      url: '/health',
      config: {access: 'public', rateLimit: false},
      schema: {
        summary: 'Answer 204 when the server and its database are ready',
        response: {204: z.undefined()},
      },
      logLevel: 'warn',
      async handler(_request, reply) {
        await sql`select`.execute(db).catch(() => {
          throw new Refusal('unavailable');
        });
        return reply.code(204).send();
      },
    });
  },
};
