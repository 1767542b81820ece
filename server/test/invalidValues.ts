import { openApiDocument, operations } from './routeExamples/operations.js';

/** Follows `$ref` and `allOf`, and drops the null branch of a nullable schema. */
function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const [branch] = schema.allOf ?? schema.anyOf ?? schema.oneOf ?? [];
  return branch ? resolveSchema(branch) : { ...schema, type: [schema.type].flat()[0] };
}

function listSchemaFields(rawSchema, value, keys) {
  const schema = resolveSchema(rawSchema);
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return (value ? children : []).flatMap(([key, child]) => [
    { keys: [...keys, key], schema: resolveSchema(child), value: value[key] },
    ...listSchemaFields(child, value[key], [...keys, key]),
  ]);
}

/** Lists the operation's inputs. `keys` locates one in `request`, such as `['body', 'id']`. */
export function listFields(operationId, request) {
  const { parameters = [], requestBody } = operations[operationId];
  const sources = { path: 'params', query: 'query', header: 'headers' };
  const [content] = Object.values(requestBody?.content ?? {});
  return [
    ...parameters.map(({ name, in: location, schema }) => ({
      keys: [sources[location], name],
      schema: resolveSchema(schema),
      value: request[sources[location]]?.[name],
    })),
    ...(content ? listSchemaFields(content.schema, request.body, ['body']) : []),
  ].filter(field => field.schema.format !== 'binary');
}

/** Returns a copy of `container` with `value` at `keys`. */
export function replaceValue(container, [key, ...otherKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = otherKeys.length > 0 ? replaceValue(copy[key], otherKeys, value) : value;
  return copy;
}

const INVALID_TEXTS_BY_FORMAT = {
  uuid: ['1234'],
  date: ['2027-02-30', '0000-01-01', '27-01-11'],
  'date-time': ['2027-02-30T07:00:00Z', '2027-01-11T25:00:00Z', '0000-01-01T00:00:00Z'],
};

function listInvalidTexts({ format, maxLength, enum: members }) {
  return [
    ...(INVALID_TEXTS_BY_FORMAT[format] ?? []),
    ...(maxLength ? ['x'.repeat(maxLength + 1)] : []),
    ...(members ? ['unknown'] : []),
  ];
}

/** Values that the field's schema rules out. A URL, a header and a form carry only text. */
export function listInvalidValues({ keys: [source], schema, value }, isJson) {
  if (source === 'headers') {
    return listInvalidTexts(schema);
  }
  if (source !== 'body' || !isJson) {
    return ['text\0text', ...listInvalidTexts(schema), ...(source === 'query' ? [['a', 'b']] : [])];
  }
  switch (schema.type) {
    case 'string':
      return [7, ['text'], 'text\0text', 'text\ud800text', ...listInvalidTexts(schema)];
    case 'integer':
      return ['1', 1.5, -1, 1e30];
    case 'array':
      return ['text', [null], Array(schema.maxItems + 1).fill(value?.[0] ?? {})];
    default:
      return ['text', []];
  }
}

const BOUNDARY_VALUES = {
  date: ['2000-01-01', '2199-12-31'],
  'date-time': ['1970-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999-23:59'],
  integer: [Number.MAX_SAFE_INTEGER],
};

/** Extreme values that pass the schema, and so reach the handler and PostgreSQL. */
export function listBoundaryValues({ keys: [source], schema, value }) {
  if (source === 'body' && schema.maxLength && !schema.format) {
    return ['😀'.repeat(schema.maxLength)];
  }
  if (schema.type === 'array' && value?.length && schema.maxItems > 1) {
    return [[value[0], value[0]]];
  }
  return BOUNDARY_VALUES[schema.format ?? schema.type] ?? [];
}
