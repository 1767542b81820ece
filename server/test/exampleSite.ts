import { eq } from 'drizzle-orm';
import { siteCounters } from '../src/records/tables.js';
import { routeExamples } from './routeExamples/index.js';

/** Creates a site on a test server, in the shape that a route example takes. */
export async function createExampleSite(server) {
  return {
    ...(await server.createSite()),
    anonymous: server.anonymous,
    now: server.clock.now(),
    runJobs: () => server.runJobs(),
    readVerificationCode: phone => /\d{6}/.exec(server.smsGateway.getTextsTo(phone).at(-1))[0],
  };
}

/** Prepares the example of `operationId` on a new site. `client` is allowed to send `request`. */
export async function prepareExample(server, operationId) {
  const site = await createExampleSite(server);
  const request = await routeExamples[operationId](site);
  return { site, request, client: site[request.caller] };
}

/** Every committed write on a site increments its version. */
export async function readSiteVersion(server, siteId) {
  const [{ version }] = await server.database
    .select()
    .from(siteCounters)
    .where(eq(siteCounters.siteId, siteId));
  return version;
}
