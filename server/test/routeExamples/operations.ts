import { readFileSync } from 'node:fs';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** The OpenAPI operations by id, each with its `method`, `path` and `successStatus`. */
export const operations = Object.fromEntries(
  Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => [
      operation.operationId,
      { ...operation, method, path, successStatus: Number(Object.keys(operation.responses)[0]) },
    ]),
  ),
);

/** Returns the supertest request. With `file`, `body` is sent as multipart fields. */
export function sendRequest(
  client,
  operationId,
  { params = {}, query = {}, headers = {}, body, file },
) {
  const { method, path } = operations[operationId];
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = client[method](url).query(query).set(headers);
  return file ? request.field(body).attach('file', file, 'upload') : request.send(body);
}
