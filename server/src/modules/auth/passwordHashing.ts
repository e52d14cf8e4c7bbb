import * as argon2 from '@node-rs/argon2';
import * as bcrypt from '@node-rs/bcrypt';
import pLimit from 'p-limit';
import { ApiError, commonProblems } from '../../http/problems.ts';

// Hashes run on libuv's four threads. One stays free for DNS, files and database sign-in.
const MAX_CONCURRENT_HASH_COUNT = 3;
const MAX_QUEUED_HASH_COUNT = 200;

// Hashes of discarded random values. Verifying one takes as long as verifying a real account's.
export const DUMMY_ARGON2_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$oAXkn8U1xf3m++VIO0ERgA$4PJDBhMc/yQ4dMoKa9Cdd1rQyEit77r6ZthyaNUoJFs';
export const DUMMY_BCRYPT_HASH = '$2b$10$UEj.RLIiH9XOspQJ8YNbguldXpw8sGFsLq8wZDWmcsSgdUyTPzy3q';

const hashQueue = pLimit(MAX_CONCURRENT_HASH_COUNT);

async function runInHashQueue<Result>(computeHash: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASH_COUNT) {
    throw new ApiError(commonProblems.service_unavailable, { retryAfterSeconds: 1 });
  }
  return hashQueue(computeHash);
}

/** argon2id. Normalises `password`, because keyboards differ in how they compose `ş` and `ğ`. */
export function hashPassword(password: string): Promise<string> {
  return runInHashQueue(() => argon2.hash(password.normalize()));
}

/** `passwordHash` is argon2id, or bcrypt for an imported account. */
export function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  return runInHashQueue(() =>
    passwordHash.startsWith('$argon2')
      ? argon2.verify(passwordHash, password.normalize())
      : bcrypt.verify(password, passwordHash),
  );
}
