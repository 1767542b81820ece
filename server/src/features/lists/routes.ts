import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { siteListInputSchema, siteListType } from './schemas.js';
import { updateSiteList } from './service.js';
import { siteLists } from './tables.js';

export const listRoutes = [
  defineWriteRoute({
    name: 'updateSiteList',
    summary: "Replaces the entries of one of the site's lists",
    method: 'put',
    path: '/site-lists/{id}',
    access: 'admin',
    siteOf: siteLists,
    params: idParamsSchema,
    body: siteListInputSchema,
    status: 200,
    response: siteListType.schema,
    handle: (write, { params, body }) => updateSiteList(write, params.id, body),
  }),
];
