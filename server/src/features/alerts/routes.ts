import { defineWriteRoute } from '../../http/writeRoute.js';
import { markAlertsReadInputSchema } from './schemas.js';
import { markAlertsRead } from './service.js';

export const alertRoutes = [
  defineWriteRoute({
    name: 'markAlertsRead',
    summary: "Marks the caller's alerts as read, up to a version",
    method: 'post',
    path: '/alerts/read',
    access: 'member',
    body: markAlertsReadInputSchema,
    status: 204,
    isAudited: false,
    handle: (write, { body }) => markAlertsRead(write, body.throughVersion),
  }),
];
