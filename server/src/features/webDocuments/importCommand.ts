import { eq } from 'drizzle-orm';
import type { Command } from '../../command.js';
import { idSchema } from '../../http/schemas.js';
import { runSiteWrite } from '../../records/siteWrite.js';
import { StartupError } from '../../startupError.js';
import { sites } from '../sites/tables.js';
import { readImportFile } from './importFile.js';
import { saveWebDocuments } from './service.js';

/** Keeps each statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 500;

export const importWebDocumentsCommand: Command = {
  usage: 'import-web-documents <siteId> <file>',
  description: 'Creates or replaces the web documents of a JSON file, all or none',
  async run(dependencies, siteIdArgument, filePath) {
    const siteId = idSchema.safeParse(siteIdArgument).data;
    if (!siteId || (await dependencies.database.$count(sites, eq(sites.id, siteId))) === 0) {
      throw new StartupError(`No site has the id ${siteIdArgument}`);
    }
    const documents = await readImportFile(filePath);
    await runSiteWrite(dependencies, siteId, async write => {
      for (let start = 0; start < documents.length; start += BATCH_SIZE) {
        await saveWebDocuments(write, documents.slice(start, start + BATCH_SIZE));
      }
    });
    return `Imported documents: ${documents.length}`;
  },
};
