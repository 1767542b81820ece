import type { z } from 'zod';
import { siteQuerySchema } from '../../http/schemas.js';
import { defineWriteRoute, type MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { fileProblems } from '../files/index.js';
import { memberType } from '../members/index.js';
import { saveCertificateInputSchema, saveLicenseInputSchema } from './schemas.js';
import { updateCredentials } from './service.js';

function getOwnMember(write: MemberWrite): Promise<z.infer<typeof memberType.schema>> {
  return getRecord(write.transaction, memberType, write.actor, write.actor.membershipId);
}

export const credentialRoutes = [
  defineWriteRoute({
    name: 'saveCertificate',
    summary: "Sets the caller's safety and health education certificate",
    method: 'put',
    path: '/credentials/certificate',
    access: 'member',
    body: saveCertificateInputSchema,
    status: 200,
    response: memberType.schema,
    problems: fileProblems,
    async handle(write, { body }) {
      await updateCredentials(write, { eduCertFileId: body.fileId });
      return getOwnMember(write);
    },
  }),
  defineWriteRoute({
    name: 'deleteCertificate',
    summary: "Erases the caller's education certificate",
    method: 'delete',
    path: '/credentials/certificate',
    access: 'member',
    query: siteQuerySchema,
    status: 200,
    response: memberType.schema,
    async handle(write) {
      await updateCredentials(write, { eduCertFileId: null });
      return getOwnMember(write);
    },
  }),
  defineWriteRoute({
    name: 'saveLicense',
    summary: "Sets the caller's operator licence",
    method: 'put',
    path: '/credentials/license',
    access: 'member',
    body: saveLicenseInputSchema,
    status: 200,
    response: memberType.schema,
    problems: fileProblems,
    async handle(write, { body: { fileId, licenseNo, licenseExpiry } }) {
      await updateCredentials(write, { licenseFileId: fileId, licenseNo, licenseExpiry });
      return getOwnMember(write);
    },
  }),
  defineWriteRoute({
    name: 'deleteLicense',
    summary: "Erases the caller's operator licence",
    method: 'delete',
    path: '/credentials/license',
    access: 'member',
    query: siteQuerySchema,
    status: 200,
    response: memberType.schema,
    async handle(write) {
      await updateCredentials(write, { licenseFileId: null, licenseNo: null, licenseExpiry: null });
      return getOwnMember(write);
    },
  }),
];
