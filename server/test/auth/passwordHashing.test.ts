import { hash as hashWithBcrypt } from '@node-rs/bcrypt';
import { expect, it } from 'vitest';
import {
  DUMMY_ARGON2_HASH,
  hashPassword,
  verifyPassword,
} from '../../src/modules/auth/passwordHashing.ts';

const getParameters = (hash: string) => hash.split('$').slice(1, 4);

it('hashes with argon2id', async () => {
  expect(await hashPassword('correct horse')).toMatch(/^\$argon2id\$/);
});

it('gives the dummy hash the cost of a real one', async () => {
  expect(getParameters(DUMMY_ARGON2_HASH)).toEqual(getParameters(await hashPassword('x')));
});

it.each(['$2a$', '$2b$', '$2y$'])('verifies a %s bcrypt hash', async (prefix) => {
  const hash = prefix + (await hashWithBcrypt('eski şifre', 4)).slice(prefix.length);

  expect(await verifyPassword('eski şifre', hash)).toBe(true);
});

it('refuses a hash once 3 are running and 200 are queued', async () => {
  const hash = await hashWithBcrypt('x', 4);

  const results = await Promise.allSettled(
    Array.from({ length: 205 }, () => verifyPassword('x', hash)),
  );

  const rejections = results.filter(({ status }) => status === 'rejected');
  expect(rejections).toMatchObject(Array(2).fill({ reason: { problem: { status: 503 } } }));
});
