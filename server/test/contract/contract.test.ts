import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { installSampleTariffs } from '../support/fees.ts';
import { startTestServer } from '../support/testServer.ts';
import { createFixture, PNG_IMAGE } from './fixtures.ts';
import {
  generateInvalidRequest,
  generateValidRequest,
  type GeneratedRequest,
} from './generators.ts';
import { findViolation, listOperations, type Operation } from './operations.ts';

const SEED = Number(process.env.CONTRACT_SEED ?? 1);
const SAMPLE_COUNT = Number(process.env.CONTRACT_SAMPLE_COUNT ?? 6);
const MAX_BODY_BYTES = 10 * 1024 * 1024;

/** No fixture has an account of the old apps. */
const OPERATIONS_WITHOUT_SUCCESS = ['POST /auth/legacy'];

const server = await startTestServer();
await installSampleTariffs(server);
const operations = listOperations((await server.get('/openapi.json')).body);

type Fixture = Awaited<ReturnType<typeof createFixture>>;

function toSearchParams(values: object) {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return new URLSearchParams(
    entries.map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
}

function sendRequest(
  { method, path, security, requestBody }: Operation,
  { token, operatorKey }: Fixture,
  request: GeneratedRequest,
  rawBody?: string,
) {
  const pathValues = toSearchParams(request.path);
  const url = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(pathValues.get(name) ?? ''),
  );
  const headers = [...toSearchParams(request.header)].map(([name, value]) => [
    name,
    encodeURIComponent(value).slice(0, 128),
  ]);
  const isUpload = requestBody?.content['image/*'];
  return fetch(`${server.url}${url}?${toSearchParams(request.query)}`, {
    method,
    headers: {
      ...Object.fromEntries(headers),
      ...(security && {
        Authorization: `Bearer ${security[0]?.operatorKey ? operatorKey : token}`,
      }),
      ...(requestBody && { 'Content-Type': isUpload ? 'image/png' : 'application/json' }),
    },
    body: rawBody ?? (isUpload ? PNG_IMAGE : JSON.stringify(request.body)),
  });
}

function sampleRequests(arbitrary: fc.Arbitrary<GeneratedRequest>, count: number) {
  const requests = fc.sample(arbitrary, { seed: SEED, numRuns: count });
  return [...new Map(requests.map((request) => [JSON.stringify(request), request])).values()];
}

describe.each(operations)('$name', (operation) => {
  it('answers valid and invalid requests as openapi.json declares', async () => {
    const fixture = await createFixture(server, operation.path);
    const validRequests = generateValidRequest(operation, fixture.knownValues);
    const requests = [
      ...sampleRequests(generateInvalidRequest(validRequests), SAMPLE_COUNT * 2),
      ...sampleRequests(validRequests, SAMPLE_COUNT),
      ...sampleRequests(generateValidRequest(operation, {}), SAMPLE_COUNT / 2),
    ];

    let hasSucceeded = OPERATIONS_WITHOUT_SUCCESS.includes(operation.name);
    for (const request of requests) {
      const response = await sendRequest(operation, fixture, request);
      expect(await findViolation(operation, response), JSON.stringify(request)).toBeUndefined();
      hasSucceeded ||= response.ok;
    }
    expect(hasSucceeded, 'No request succeeded: add the values to fixtures.ts').toBe(true);
  });
});

describe.each(operations.filter((operation) => operation.requestBody))('$name', (operation) => {
  it('refuses a deeply nested body', async () => {
    const fixture = await createFixture(server, '');
    const [request] = sampleRequests(generateValidRequest(operation, {}), 1);
    const nestedArrays = '['.repeat(20_000) + ']'.repeat(20_000);

    const { status } = await sendRequest(operation, fixture, request, nestedArrays);

    expect(status).toBeOneOf([400, 415]);
  });

  it('refuses an oversized body before it arrives', async () => {
    const request = httpRequest(server.url + operation.path.replace(/\{\w+\}/g, 'id'), {
      method: operation.method,
      headers: { 'Content-Length': MAX_BODY_BYTES + 1 },
    });
    onTestFinished(() => void request.destroy());

    request.flushHeaders();

    expect(await once(request, 'response')).toMatchObject([{ statusCode: 413 }]);
  });
});
