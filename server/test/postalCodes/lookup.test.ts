import { describe, expect, it } from 'vitest';
import type { PostalCode } from '../../src/modules/postalCodes/schemas.ts';
import { postalCodes } from '../../src/modules/postalCodes/tables.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const AKKAPI = {
  province: 'Adana',
  district: 'Seyhan',
  neighbourhood: 'Akkapı Mah.',
  code: '01040',
};

const requestCodes = (parameters: Record<string, string>) =>
  server.get(`/postal-codes?${new URLSearchParams(parameters)}`);

async function listCodes(parameters: Record<string, string>): Promise<PostalCode[]> {
  return (await requestCodes(parameters)).body.items;
}

async function listProvinces(): Promise<{ name: string; districts: string[] }[]> {
  return (await server.get('/provinces')).body.items;
}

describe('the national list', () => {
  it('has every distinct neighbourhood', async () => {
    expect(await server.database.$count(postalCodes)).toBe(73_300);
  });

  it('has tidy names', async () => {
    const [row] = await listCodes({ query: 'urguc atakent' });
    expect(row?.neighbourhood).toBe('Ürgüç Mah. (Atakent Köyü)');
  });
});

describe('GET /provinces', () => {
  it('lists 81 provinces with 973 districts', async () => {
    const provinces = await listProvinces();
    expect(provinces).toHaveLength(81);
    expect(provinces.flatMap((province) => province.districts)).toHaveLength(973);
  });

  it('sorts by the Turkish alphabet', async () => {
    const names = (await listProvinces()).map((province) => province.name).join();
    expect(names).toContain('Bursa,Çanakkale');
    expect(names).toContain('Iğdır,Isparta,İstanbul');
  });

  it('gives each province its centre', async () => {
    expect(await listProvinces()).toContainEqual(
      expect.objectContaining({
        name: 'Ankara',
        lat: expect.closeTo(39.9, 1),
        lng: expect.closeTo(32.85, 1),
      }),
    );
  });
});

describe('GET /countries', () => {
  it.each([
    { code: 'DE', names: { en: 'Germany', tr: 'Almanya' }, requiresPostalCode: true },
    { code: 'QA', names: { en: 'Qatar', tr: 'Katar' }, requiresPostalCode: false },
  ])('describes $code', async (country) => {
    expect((await server.get('/countries')).body.items).toContainEqual(country);
  });
});

describe('GET /postal-codes for a region', () => {
  it('keeps the leading zero of a code', async () => {
    expect(await listCodes({ province: 'Adana', district: 'Seyhan' })).toContainEqual(AKKAPI);
  });

  it('lists only the given district, whatever its spelling', async () => {
    const rows = await listCodes({ province: 'ISTANBUL', district: 'kadikoy' });
    expect(new Set(rows.map((row) => row.district))).toEqual(new Set(['Kadıköy']));
  });

  it('lists the whole of the largest province', async () => {
    expect(await listCodes({ province: 'Kastamonu' })).toHaveLength(4309);
  });

  it.each([
    ['gzip, deflate', 'gzip'],
    ['identity', null],
  ])('encodes a province for Accept-Encoding: %s', async (acceptEncoding, expectedEncoding) => {
    const { headers, body } = await server.get('/postal-codes?province=Adana', {
      headers: { 'Accept-Encoding': acceptEncoding },
    });
    expect(headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(body.items).toContainEqual(AKKAPI);
  });

  it('is empty for an unknown district', async () => {
    expect(await listCodes({ province: 'Adana', district: 'Kadıköy' })).toEqual([]);
  });
});

describe('GET /postal-codes with a query', () => {
  it.each(['akkapi', 'AKKAPI', 'seyhan akkapı', 'Akkapı, Adana', '01040'])(
    'finds Akkapı by "%s"',
    async (query) => {
      expect(await listCodes({ query })).toContainEqual(AKKAPI);
    },
  );

  it.each([
    ['izmir', 'İzmir'],
    ['ISTANBUL', 'İstanbul'],
    ['igdir', 'Iğdır'],
  ])('finds rows of a province by "%s"', async (query, province) => {
    expect(await listCodes({ query })).toContainEqual(expect.objectContaining({ province }));
  });

  it('lists names that start with the query before those that contain it', async () => {
    const rows = await listCodes({ query: 'otluca' });
    const startsWithQuery = rows.map((row) => row.neighbourhood.startsWith('Otluca'));
    expect(startsWithQuery.indexOf(false)).toBe(startsWithQuery.lastIndexOf(true) + 1);
  });

  it('matches the first digits of a code', async () => {
    const rows = await listCodes({ query: '347' });
    expect(new Set(rows.map((row) => row.code.slice(0, 3)))).toEqual(new Set(['347']));
  });

  it('returns 50 of many matches and says that there are more', async () => {
    const { body } = await requestCodes({ query: 'merkez' });
    expect({ count: body.items.length, hasMore: body.hasMore }).toEqual({
      count: 50,
      hasMore: true,
    });
  });

  it.each(['%%%', '___', "'; drop table postal_codes"])('reads "%s" as text', async (query) => {
    expect(await listCodes({ query })).toEqual([]);
  });
});

describe('GET /postal-codes with bad parameters', () => {
  it.each([
    ['province', {}],
    ['province', { province: 'Atlantis' }],
    ['province', { district: 'Seyhan' }],
    ['query', { query: 'ab' }],
    ['query', { query: 'ab\0c' }],
    ['query', { query: 'moda', province: 'İstanbul' }],
  ])('reports %s for %j', async (field, parameters) => {
    expect((await requestCodes(parameters)).body).toMatchObject({
      status: 400,
      errors: [{ field }],
    });
  });
});
