import { randomUUID } from 'node:crypto';
import {
  createDraft,
  getDocument,
  requestSignatures,
  signDocument,
  updateDraft,
  type DocumentKind,
  type UpdateDraftInput,
} from '../../src/features/signedDocuments/index.js';
import type { Member } from '../../src/records/member.js';
import { addMilliseconds } from '../../src/utils/siteTime.js';
import { writeAsMember } from '../factories.js';
import type { SeedContext } from './context.js';
import { storeSeedSignature } from './signatureImages.js';

export interface SigningRound {
  kind: DocumentKind;
  sourceId?: string;
  startsAt: Date;
  /** Signatures are requested at this instant, and made between it and `lastSignedAt`. */
  endsAt: Date;
  lastSignedAt: Date;
  fields?: Partial<UpdateDraftInput>;
  signers: Member[];
  unsignedAttendees?: Member[];
}

/** Creates a document on the busy site, requests signatures and signs. Returns its id. */
export async function seedSigningRound(context: SeedContext, round: SigningRound): Promise<string> {
  const {
    dependencies,
    busySite: { siteId, admin },
  } = context;
  const { kind, sourceId, startsAt, endsAt, lastSignedAt, signers, unsignedAttendees = [] } = round;
  const id = randomUUID();
  const { contentSha256 } = await writeAsMember(dependencies, admin, endsAt, async write => {
    await createDraft(write, { id, siteId, kind, sourceId });
    const { version, title, description, location, copy } = await getDocument(write, id);
    await updateDraft(write, id, {
      version,
      title,
      description,
      location,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
      leaderId: admin.userId,
      leaderOrganization: '대한건설',
      leaderPosition: '안전관리자',
      keyRiskRowId: kind === 'tbm' ? (copy.riskRows[0]?.id ?? null) : null,
      controlChecks: [],
      inspectionResult: '',
      notes: '',
      photoIds: [],
      attendeeIds: [...signers, ...unsignedAttendees].map(member => member.userId),
      ...round.fields,
    });
    await requestSignatures(write, id, version);
    return getDocument(write, id);
  });
  const uploads = await Promise.all(
    [admin, ...signers].map(async signer => ({
      signer,
      fileId: await storeSeedSignature(context, signer),
    })),
  );
  const intervalMs = (lastSignedAt.getTime() - endsAt.getTime()) / uploads.length;
  for (const [index, { signer, fileId }] of uploads.entries()) {
    const instant = addMilliseconds(endsAt, (index + 1) * intervalMs);
    await writeAsMember(dependencies, signer, instant, write =>
      signDocument(write, id, {
        signerId: signer.userId,
        signerRole: signer === admin ? 'leader' : 'attendee',
        fileId,
        occurredAt: instant.toISOString(),
        contentSha256: contentSha256 ?? '',
      }),
    );
  }
  return id;
}
