import { errorAnswerSchema, routes, SERVER_TIME_HEADER, type Route } from '@lectern/domain';
import { z } from 'zod';
import { MEDIA_PATH } from '../features/media';

const mediaRoute: Route = {
  method: 'GET',
  path: MEDIA_PATH,
  summary: 'The video behind a signed link; honours Range and If-Range',
  open: true,
  params: z.object({ sha256: z.string() }),
  query: z.object({ expires: z.string(), signature: z.string() }),
};

const binary = { type: 'string', format: 'binary' };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  const { $schema: _, ...json } = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema }) {
      // The format says the same as its long pattern, and answers may gain fields.
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    },
  });
  return json;
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function parametersOf(place: 'path' | 'query', fields: z.ZodObject | undefined): object[] {
  return Object.entries<z.ZodType>(fields?.shape ?? {}).map(([name, schema]) => ({
    name,
    in: place,
    required: !schema.safeParse(undefined).success,
    schema: toJsonSchema(schema, 'input'),
  }));
}

function requestBodyOf({ body, upload }: Route): object | undefined {
  if (body) return { required: true, content: jsonContent(body, 'input') };
  if (!upload) return undefined;
  const schema = { type: 'object', properties: { [upload]: binary }, required: [upload] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

/** The contract as an OpenAPI 3.1 document. */
export function openApiDocument(): object {
  const headers = { [SERVER_TIME_HEADER]: { $ref: '#/components/headers/time' } };
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>({ ...routes, media: mediaRoute })) {
    const content = route.answer
      ? jsonContent(route.answer, 'output')
      : { '*/*': { schema: binary } };
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId: name,
      summary: route.summary,
      security: route.open ? [] : [{ token: [] }],
      parameters: [...parametersOf('path', route.params), ...parametersOf('query', route.query)],
      requestBody: requestBodyOf(route),
      responses: {
        200: { description: 'Done', headers, content },
        default: { $ref: '#/components/responses/error' },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Lectern API', version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      headers: {
        time: { description: "The server's time", schema: { type: 'string', format: 'date-time' } },
      },
      responses: {
        error: {
          description: 'A refusal or a failure',
          headers,
          content: jsonContent(errorAnswerSchema, 'output'),
        },
      },
    },
  };
}
