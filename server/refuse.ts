import type { FastifyReply } from 'fastify';

/** Answers with an error that no cache may keep. */
export function refuse(reply: FastifyReply, status: number, message: string): FastifyReply {
  return reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: message });
}
