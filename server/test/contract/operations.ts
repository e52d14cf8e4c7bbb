import { z } from 'zod';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  items?: JsonSchema;
  minItems?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

type Content = Record<string, { schema: JsonSchema }>;

interface OperationObject {
  security?: Record<string, string[]>[];
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

export interface Operation extends OperationObject {
  name: string;
  method: string;
  path: string;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
}

function mergeSchemas(base: JsonSchema, extension: JsonSchema): JsonSchema {
  const merged = { ...base, ...extension };
  if (!merged.properties) return merged;
  return {
    ...merged,
    properties: { ...base.properties, ...extension.properties },
    required: [...(base.required ?? []), ...(extension.required ?? [])],
  };
}

/** Inlines `$ref` and `allOf`, and forbids undeclared properties, so that a leaked field fails. */
function resolveSchemas<Value>(value: Value, document: OpenApiDocument): Value {
  return JSON.parse(JSON.stringify(value), (_key, node) => {
    if (node?.$ref) {
      return resolveSchemas(document.components.schemas[node.$ref.split('/').at(-1)], document);
    }
    if (node?.allOf) return node.allOf.reduce(mergeSchemas);
    return node?.properties ? { additionalProperties: false, ...node } : node;
  });
}

export function listOperations(document: OpenApiDocument): Operation[] {
  return Object.entries(resolveSchemas(document.paths, document)).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowercaseMethod, operation]) => {
      const method = lowercaseMethod.toUpperCase();
      return { ...operation, name: `${method} ${path}`, method, path };
    }),
  );
}

/** Describes how `response` breaks the operation's contract, if it does. */
export async function findViolation(
  { responses }: Operation,
  response: Response,
): Promise<string | undefined> {
  const { status } = response;
  const text = await response.text();
  const declaration = responses[status] ?? (response.ok ? undefined : responses.default);
  if (!declaration || status >= 500) return `unexpected status ${status}: ${text}`;
  if (!declaration.content) return text ? `undeclared body: ${text}` : undefined;

  const [mediaType = ''] = response.headers.get('Content-Type')?.split(';') ?? [];
  const schema = declaration.content[mediaType]?.schema;
  if (!schema) return `undeclared content type "${mediaType}" for status ${status}`;
  if (!mediaType.endsWith('json')) return undefined;
  const { error } = z.fromJSONSchema(schema).safeParse(JSON.parse(text));
  return error && `status ${status}: ${z.prettifyError(error)}`;
}
