import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';

const getHealthRoute = defineRoute({
  name: 'getHealth',
  summary: 'Answers 200 when the database answers',
  method: 'get',
  path: '/health',
  access: 'public',
  status: 200,
  response: z.object({ status: z.literal('ok') }),
  async handle({ dependencies }) {
    await dependencies.database.execute(sql`select 1`);
    return { status: 'ok' as const };
  },
});

export const healthFeature: Feature = { routes: [getHealthRoute] };
