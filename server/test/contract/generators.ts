import fc from 'fast-check';
import type { JsonSchema, Operation } from './operations.ts';

/** Values that pass the rules which a schema cannot express, by property or parameter name. */
export type KnownValues = Record<string, unknown>;

type ParameterValues = Record<string, unknown>;

export interface GeneratedRequest {
  path: ParameterValues;
  query: ParameterValues;
  header: ParameterValues;
  body?: unknown;
}

const INVALID_VALUES = [
  ...[undefined, null, true, [], {}, [[null]], { toString: 1 }],
  ...[-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', '\0', '\ud800', 'a\r\nb', '%_\\', `'"<b>`, '__proto__', 'İ'.repeat(1500)],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '9999-12-31T23:59:59-23:59', '999999999.99'],
];

const instants = fc
  .date({ min: new Date('1970'), max: new Date('2999'), noInvalidDate: true })
  .map((date) => date.toISOString());

const stringsByFormat: Record<string, fc.Arbitrary<string>> = {
  uuid: fc.uuid(),
  email: fc.emailAddress(),
  date: instants.map((instant) => instant.slice(0, 10)),
  'date-time': instants,
};

function generateString({ format = '', pattern, minLength, maxLength }: JsonSchema) {
  if (pattern) return stringsByFormat[format] ?? fc.stringMatching(new RegExp(pattern));
  return stringsByFormat[format] ?? fc.string({ unit: 'grapheme-composite', minLength, maxLength });
}

function generateObject({ properties = {}, required = [] }: JsonSchema, knownValues: KnownValues) {
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    name in knownValues ? fc.constant(knownValues[name]) : generateValue(schema, knownValues),
  ]);
  const requiredKeys = Object.keys(properties).filter(
    (name) => required.includes(name) || name in knownValues,
  );
  return fc.record(Object.fromEntries(fields), { requiredKeys, noNullPrototype: true });
}

function generateValue(schema: JsonSchema, knownValues: KnownValues): fc.Arbitrary<unknown> {
  const { type, minimum: min, maximum: max } = schema;
  const alternatives =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(type) && type.map((each) => ({ ...schema, type: each })));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (alternatives)
    return fc.oneof(...alternatives.map((each) => generateValue(each, knownValues)));

  switch (type) {
    case 'object':
      return generateObject(schema, knownValues);
    case 'array':
      return fc.array(generateValue(schema.items ?? {}, knownValues), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case 'string':
      return generateString(schema);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue();
  }
}

export function generateValidRequest(operation: Operation, knownValues: KnownValues) {
  function getParametersSchema(location: string): JsonSchema {
    const parameters = operation.parameters?.filter((each) => each.in === location) ?? [];
    return {
      properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      required: parameters.filter((each) => each.required).map(({ name }) => name),
    };
  }
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  return fc.record<GeneratedRequest>({
    path: generateObject(getParametersSchema('path'), knownValues),
    query: generateObject(getParametersSchema('query'), knownValues),
    header: generateObject(getParametersSchema('header'), knownValues),
    body: bodySchema ? generateValue(bodySchema, knownValues) : fc.constant(undefined),
  });
}

/** Every copy of `value` in which one member, at any depth, is `replacement`. */
function listMutations(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, member]) =>
    [replacement, ...listMutations(member, replacement)].map((mutation) =>
      Array.isArray(value) ? value.with(Number(key), mutation) : { ...value, [key]: mutation },
    ),
  );
}

/** A request with one wrong value, so that it gets as far into the route as possible. */
export function generateInvalidRequest(validRequests: fc.Arbitrary<GeneratedRequest>) {
  return fc
    .tuple(validRequests, fc.constantFrom(...INVALID_VALUES))
    .chain(([request, replacement]) => {
      const mutations = Object.entries(request).flatMap(([part, values]) =>
        listMutations(values, replacement).map((mutation) => ({ ...request, [part]: mutation })),
      );
      const bodyMutations = request.body ? [{ ...request, body: replacement }] : [];
      return fc.constantFrom(request, ...mutations, ...bodyMutations);
    });
}
