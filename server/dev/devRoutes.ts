import { z } from 'zod';
import { listQrPayloads } from '../src/features/attendance/qrPayloads.js';
import { phoneSchema, signInUser } from '../src/features/auth/index.js';
import { createSite } from '../src/features/sites/index.js';
import { defineRoute } from '../src/http/route.js';
import { siteQuerySchema } from '../src/http/schemas.js';
import { generateSecret } from '../src/utils/secrets.js';
import { addMilliseconds, MINUTE_MS } from '../src/utils/siteTime.js';
import { insertMembers, type MemberFields } from './factories.js';
import { growSite } from './seed/siteGrowth.js';

/** Routes for the preview's panel and the end-to-end tests. Only the dev server mounts them. */
export const devRoutes = [
  defineRoute({
    name: 'createDevSession',
    summary: 'Signs in a phone number with no verification code and no resend limit',
    method: 'post',
    path: '/dev/sessions',
    access: 'public',
    body: z.object({ phone: phoneSchema }),
    status: 201,
    response: z.unknown(),
    handle: ({ dependencies, body }) => signInUser(dependencies, body.phone),
  }),
  defineRoute({
    name: 'createDevSite',
    summary: 'Creates a site with the given members',
    method: 'post',
    path: '/dev/sites',
    access: 'public',
    body: z.object({ name: z.string(), members: z.array(z.custom<MemberFields>()).min(1) }),
    status: 201,
    response: z.unknown(),
    async handle({ dependencies, body }) {
      const integrationKey = generateSecret();
      const now = dependencies.clock.now();
      const siteId = await createSite(dependencies.database, {
        name: body.name,
        integrationKey,
        now,
      });
      return {
        siteId,
        integrationKey,
        members: await insertMembers(dependencies, siteId, body.members),
      };
    },
  }),
  defineRoute({
    name: 'growDevSite',
    summary: "Adds the app benchmark's workers and records to a seeded site",
    method: 'post',
    path: '/dev/site-growth',
    access: 'public',
    body: siteQuerySchema.extend({ workerCount: z.int().max(2000), name: z.string() }),
    status: 201,
    response: z.unknown(),
    handle: ({ dependencies, body }) => growSite(dependencies, body),
  }),
  defineRoute({
    name: 'getDevQrPayload',
    summary: 'Returns the QR payload that a site showed ageMinutes ago',
    method: 'get',
    path: '/dev/qr-payload',
    access: 'public',
    query: siteQuerySchema.extend({ ageMinutes: z.coerce.number() }),
    status: 200,
    response: z.unknown(),
    async handle({ dependencies: { database, clock }, query }) {
      const instant = addMilliseconds(clock.now(), -query.ageMinutes * MINUTE_MS);
      return (await listQrPayloads(database, query.siteId, instant)).items[0];
    },
  }),
];
