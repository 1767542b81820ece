import { eq } from 'drizzle-orm';
import type { Command } from '../../command.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { recordAudit, runSiteWrite, type WriteDependencies } from '../../records/siteWrite.js';
import { StartupError } from '../../startupError.js';
import { computeSha256, generateSecret } from '../../utils/secrets.js';
import { getSiteDate, getSiteTime } from '../../utils/siteTime.js';
import { createSite } from '../sites/index.js';
import { sites } from '../sites/tables.js';
import { createInvite } from './service.js';

const MAX_SITE_NAME_LENGTH = 100;

async function parseSiteId({ database }: WriteDependencies, rawSiteId: string): Promise<string> {
  const siteId = idSchema.safeParse(rawSiteId).data;
  if (!siteId || (await database.$count(sites, eq(sites.id, siteId))) === 0) {
    throw new StartupError(`No site has the id "${rawSiteId}". list-sites prints the ids.`);
  }
  return siteId;
}

function formatIntegrationKey(integrationKey: string): string {
  return `Integration key: ${integrationKey} (printed only once)`;
}

/** Returns the line to print. */
function issueAdministratorInvite(
  dependencies: WriteDependencies,
  siteId: string,
): Promise<string> {
  return runSiteWrite(dependencies, siteId, async write => {
    const { id, code, role, expiresAt } = await createInvite(write, 'admin');
    await recordAudit(write, {
      actorId: null,
      action: 'createInvite',
      recordId: id,
      details: { role },
    });
    const expiry = `${getSiteDate(expiresAt)} ${getSiteTime(expiresAt)} KST`;
    return `Administrator invite code: ${code} (single use, expires ${expiry})`;
  });
}

export const createSiteCommand: Command = {
  usage: 'create-site <name>',
  description: 'Creates a site, and prints its first administrator invite and its integration key',
  async run(dependencies, rawName) {
    const name = createTextSchema(1, MAX_SITE_NAME_LENGTH).safeParse(rawName).data;
    if (!name) {
      throw new StartupError(`name must have 1 to ${MAX_SITE_NAME_LENGTH} characters`);
    }
    const integrationKey = generateSecret();
    const now = dependencies.clock.now();
    const siteId = await createSite(dependencies.database, { name, integrationKey, now });
    return [
      `Site: ${name}`,
      `Site id: ${siteId}`,
      await issueAdministratorInvite(dependencies, siteId),
      formatIntegrationKey(integrationKey),
    ].join('\n');
  },
};

export const createAdministratorInviteCommand: Command = {
  usage: 'create-admin-invite <siteId>',
  description: 'Prints a new single-use administrator invite for a site',
  async run(dependencies, rawSiteId) {
    return issueAdministratorInvite(dependencies, await parseSiteId(dependencies, rawSiteId));
  },
};

export const rotateIntegrationKeyCommand: Command = {
  usage: 'rotate-integration-key <siteId>',
  description: 'Prints a new integration key for a site, and revokes the previous one',
  async run(dependencies, rawSiteId) {
    const siteId = await parseSiteId(dependencies, rawSiteId);
    const integrationKey = generateSecret();
    await runSiteWrite(dependencies, siteId, async write => {
      await write.transaction
        .update(sites)
        .set({ integrationKeyHash: computeSha256(integrationKey) })
        .where(eq(sites.id, siteId));
      await recordAudit(write, { actorId: null, action: 'rotateIntegrationKey' });
    });
    return formatIntegrationKey(integrationKey);
  },
};

export const listSitesCommand: Command = {
  usage: 'list-sites',
  description: 'Prints the id and name of each site',
  async run({ database }) {
    const rows = await database.select().from(sites).orderBy(sites.createdAt);
    return rows.map(site => `${site.id}  ${site.name}`).join('\n');
  },
};
