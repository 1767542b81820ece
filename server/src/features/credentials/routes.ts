import { defineWriteRoute } from '../../http/writeRoute.js';
import { fileProblems } from '../files/index.js';
import { memberType, unknownMember } from '../members/index.js';
import { holderSchema, saveCertificateInputSchema, saveLicenseInputSchema } from './schemas.js';
import { updateCredentials } from './service.js';

export const credentialRoutes = [
  defineWriteRoute({
    name: 'saveCertificate',
    summary: "Sets a member's safety and health education certificate",
    method: 'put',
    path: '/credentials/certificate',
    access: 'member',
    body: saveCertificateInputSchema,
    status: 200,
    response: memberType.schema,
    problems: [unknownMember, ...fileProblems],
    handle: (write, { body }) =>
      updateCredentials(write, { eduCertFileId: body.fileId }, body.userId),
  }),
  defineWriteRoute({
    name: 'deleteCertificate',
    summary: "Erases a member's education certificate",
    method: 'delete',
    path: '/credentials/certificate',
    access: 'member',
    query: holderSchema,
    status: 200,
    response: memberType.schema,
    problems: [unknownMember],
    handle: (write, { query }) => updateCredentials(write, { eduCertFileId: null }, query.userId),
  }),
  defineWriteRoute({
    name: 'saveLicense',
    summary: "Sets a member's operator licence",
    method: 'put',
    path: '/credentials/license',
    access: 'member',
    body: saveLicenseInputSchema,
    status: 200,
    response: memberType.schema,
    problems: [unknownMember, ...fileProblems],
    handle: (write, { body: { userId, fileId, licenseNo, licenseExpiry } }) =>
      updateCredentials(write, { licenseFileId: fileId, licenseNo, licenseExpiry }, userId),
  }),
  defineWriteRoute({
    name: 'deleteLicense',
    summary: "Erases a member's operator licence",
    method: 'delete',
    path: '/credentials/license',
    access: 'member',
    query: holderSchema,
    status: 200,
    response: memberType.schema,
    problems: [unknownMember],
    handle: (write, { query }) =>
      updateCredentials(
        write,
        {
          licenseFileId: null,
          licenseNo: null,
          licenseExpiry: null,
        },
        query.userId,
      ),
  }),
];
