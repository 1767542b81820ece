import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import type { Dependencies } from '../../dependencies.js';
import { readFileContents } from '../files/index.js';
import {
  documentNotes,
  signatureRequests,
  signatures,
  signedDocuments,
  type SignedDocumentRow,
} from '../signedDocuments/tables.js';
import { sites } from '../sites/tables.js';
import { loadPhotos, type PhotoSize } from './photos.js';

export interface Signer {
  request: typeof signatureRequests.$inferSelect;
  signature: typeof signatures.$inferSelect | null;
}
export type DocumentNote = typeof documentNotes.$inferSelect;

/** All that a document's pages show. Nothing here is read from the web documents. */
export interface DocumentReport {
  siteName: string;
  document: SignedDocumentRow;
  signers: Signer[];
  notes: DocumentNote[];
  /** Signature images and photos as JPEG, by file id. */
  images: Map<string, Buffer>;
}

/** Reads the site's documents that match `filter`, oldest first and without drafts. */
export async function loadDocumentReports(
  dependencies: Dependencies,
  siteId: string,
  filter: SQL | undefined,
  photoSize: PhotoSize = 'print',
): Promise<DocumentReport[]> {
  const { site, documents, signers, notes } = await dependencies.database.transaction(
    async transaction => {
      const documents = await transaction
        .select()
        .from(signedDocuments)
        .where(and(eq(signedDocuments.siteId, siteId), ne(signedDocuments.status, 'draft'), filter))
        .orderBy(signedDocuments.date, signedDocuments.createdAt);
      const documentIds = documents.map(document => document.id);
      return {
        documents,
        site: getFirstRow(
          await transaction.select({ name: sites.name }).from(sites).where(eq(sites.id, siteId)),
        ),
        signers: await transaction
          .select({ request: signatureRequests, signature: signatures })
          .from(signatureRequests)
          .leftJoin(signatures, eq(signatures.requestId, signatureRequests.id))
          .where(inArray(signatureRequests.docId, documentIds))
          .orderBy(signatureRequests.crew, signatureRequests.userName, signatureRequests.id),
        notes: await transaction
          .select()
          .from(documentNotes)
          .where(inArray(documentNotes.docId, documentIds))
          .orderBy(documentNotes.createdAt, documentNotes.version),
      };
    },
    // One snapshot, so that a document's status agrees with its signatures.
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const signatureFileIds = signers.flatMap(({ signature }) => signature?.fileId ?? []);
  const images = new Map([
    ...(await readFileContents(dependencies, signatureFileIds, 'thumbnail')),
    ...(await loadPhotos(
      dependencies,
      documents.flatMap(document => document.photoIds),
      photoSize,
    )),
  ]);
  return documents.map(document => ({
    siteName: site.name,
    document,
    signers: signers.filter(({ request }) => request.docId === document.id),
    notes: notes.filter(note => note.docId === document.id),
    images,
  }));
}
