import { createHmac, randomBytes } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { DIAGNOSTICS_URL, diagnosticReportSchema } from '@shared/diagnosticReport';
import { refuse } from './refuse';
import { storeReport } from './reportStore';

export const MAX_REPORT_BYTES = 256;
export const MAX_REPORTS_PER_MINUTE = 120;

export async function diagnosticsRoutes(
  server: FastifyInstance,
  { folder }: { folder: string },
): Promise<void> {
  // The limiter must tell callers apart. It holds a hash whose key never leaves this process.
  const key = randomBytes(32);
  await server.register(rateLimit, {
    max: MAX_REPORTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: ({ ip }) =>
      createHmac('sha256', key)
        .update(normalizeIP(ip ?? ''))
        .digest('base64'),
  });
  server.removeContentTypeParser('text/plain');

  server.post(DIAGNOSTICS_URL, { bodyLimit: MAX_REPORT_BYTES }, async (request, reply) => {
    const { data } = diagnosticReportSchema.safeParse(request.body);
    if (!data) {
      return refuse(
        reply,
        400,
        'A report is exactly {appVersion, platform, event, t}, with a known event and t on the hour.',
      );
    }
    if (!storeReport(folder, data)) return refuse(reply, 429, 'No more reports are taken today.');
    return reply.code(204).send();
  });
}
