import { type Endpoint, Problem } from '@doglife/domain/api/endpoint';
import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

/** Checks that JSON Schema cannot state, such as lengths in graphemes, are left to descriptions. */
const schemaOf = (schema: v.GenericSchema) =>
  toJsonSchema(schema, { errorMode: 'ignore', typeMode: 'input', target: 'draft-2020-12' });

const json = (schema: unknown) => ({ 'application/json': { schema } });

function describe(endpoint: Endpoint) {
  const { properties = {}, required = [] } = schemaOf(endpoint.input);
  const inPath = (name: string) => endpoint.path.split('/').includes(`:${name}`);

  const fields = Object.entries(properties);
  const body = endpoint.filePart
    ? {
        'multipart/form-data': {
          schema: {
            type: 'object',
            required: [endpoint.filePart],
            properties: { [endpoint.filePart]: { type: 'string', contentMediaType: 'image/*' } },
          },
        },
      }
    : json({
        type: 'object',
        required: required.filter((name) => !inPath(name)),
        properties: Object.fromEntries(fields.filter(([name]) => !inPath(name))),
      });
  return {
    summary: endpoint.summary,
    security: endpoint.access === 'anyone' ? [] : [{ bearer: [] }, { cookie: [] }],
    parameters: fields
      .filter(([name]) => inPath(name) || endpoint.method === 'GET')
      .map(([name, schema]) => ({
        name,
        in: inPath(name) ? 'path' : 'query',
        required: required.includes(name),
        schema,
      })),
    requestBody: endpoint.method === 'GET' ? undefined : { content: body },
    responses: {
      200: {
        description: 'Done',
        content: endpoint.produces ? { [endpoint.produces]: {} } : json(schemaOf(endpoint.output)),
      },
      default: {
        description: 'A problem',
        content: json({ $ref: '#/components/schemas/Problem' }),
      },
    },
  };
}

export function describeApi(endpoints: Endpoint[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] =
      describe(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Dog Life', version: '1' },
    paths,
    components: {
      schemas: { Problem: schemaOf(Problem) },
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer' },
        cookie: { type: 'apiKey', in: 'cookie', name: 'doglife_access' },
      },
    },
  };
}
