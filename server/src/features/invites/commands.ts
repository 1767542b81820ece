import { eq } from 'drizzle-orm';
import type { Command } from '../../command.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { recordAudit, runSiteWrite, type WriteDependencies } from '../../records/siteWrite.js';
import { StartupError } from '../../startupError.js';
import { generateSecret } from '../../utils/secrets.js';
import { getSiteDate, getSiteTime } from '../../utils/siteTime.js';
import { createSite } from '../sites/index.js';
import { sites } from '../sites/tables.js';
import { createInvite } from './service.js';

const MAX_SITE_NAME_LENGTH = 100;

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
      `Integration key: ${integrationKey} (printed only once)`,
    ].join('\n');
  },
};

export const createAdministratorInviteCommand: Command = {
  usage: 'create-admin-invite <siteId>',
  description: 'Prints a new single-use administrator invite for a site',
  async run(dependencies, rawSiteId) {
    const siteId = idSchema.safeParse(rawSiteId).data;
    if (!siteId || (await dependencies.database.$count(sites, eq(sites.id, siteId))) === 0) {
      throw new StartupError(`No site has the id "${rawSiteId}". list-sites prints the ids.`);
    }
    return issueAdministratorInvite(dependencies, siteId);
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
