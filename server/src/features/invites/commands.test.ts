import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { signInPhone } from '../../../test/accounts.js';
import { createClient } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { computeSha256 } from '../../utils/secrets.js';
import { sites } from '../sites/tables.js';
import {
  createAdministratorInviteCommand,
  createSiteCommand,
  listSitesCommand,
  rotateIntegrationKeyCommand,
} from './commands.js';

const server = useTestServer();

async function joinWithPrintedCode(output) {
  const [, inviteCode] = /invite code: (\w+)/.exec(output);
  const user = await signInPhone(server);
  return (await user.post('/memberships', { inviteCode }).expect(201)).body;
}

it("prints a code that admits the new site's administrator", async () => {
  const output = await createSiteCommand.run(server.dependencies, ' 한강 3공구 ');

  expect(await joinWithPrintedCode(output)).toMatchObject({
    siteName: '한강 3공구',
    role: 'admin',
  });
});

it("prints the new site's integration key", async () => {
  const output = await createSiteCommand.run(server.dependencies, 'Site A');

  const keyHash = computeSha256(/Integration key: (\S+)/.exec(output)[1]);
  expect(await server.database.$count(sites, eq(sites.integrationKeyHash, keyHash))).toBe(1);
});

it('rejects a blank site name', async () => {
  await expect(createSiteCommand.run(server.dependencies, ' ')).rejects.toThrow('1 to 100');
});

it('prints a new administrator code for an existing site', async () => {
  const { siteId } = await server.createSite();

  const output = await createAdministratorInviteCommand.run(server.dependencies, siteId);

  expect(await joinWithPrintedCode(output)).toMatchObject({ siteId, role: 'admin' });
});

it.each(['Site A', randomUUID()])('rejects the unknown site id %#', async siteId => {
  const result = createAdministratorInviteCommand.run(server.dependencies, siteId);

  await expect(result).rejects.toThrow('No site has the id');
});

it('replaces the integration key of one site', async () => {
  const [site, otherSite] = [await server.createSite(), await server.createSite()];
  const path = `/integration/web-documents/${randomUUID()}`;

  const output = await rotateIntegrationKeyCommand.run(server.dependencies, site.siteId);

  const [, integrationKey] = /Integration key: (\S+)/.exec(output);
  await createClient(server.url, integrationKey).delete(path).expect(204);
  await site.integration.delete(path).expect(401);
  await otherSite.integration.delete(path).expect(204);
});

it('lists the id and name of a site', async () => {
  const { siteId } = await server.createSite();

  expect(await listSitesCommand.run(server.dependencies)).toContain(`${siteId}  Test site`);
});
