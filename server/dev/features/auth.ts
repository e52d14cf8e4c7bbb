import { hash as hashWithBcrypt } from '@node-rs/bcrypt';
import { hashPassword } from '../../src/modules/auth/passwordHashing.ts';
import { legacyAccounts, users } from '../../src/modules/auth/tables.ts';
import { LEGAL_VERSIONS } from '../../src/modules/legal/versions.ts';
import {
  DEV_PASSWORD,
  EMPTY_MEMBER,
  LEGACY_ACCOUNTS,
  LEGACY_PASSWORD,
  MAIN_MEMBER,
} from '../seed/members.ts';
import type { DevFeature } from './devFeature.ts';

export const authFeature: DevFeature = {
  async seed({ database, clock }) {
    const memberValues = {
      passwordHash: await hashPassword(DEV_PASSWORD),
      language: 'en' as const,
      termsVersion: LEGAL_VERSIONS.terms,
      emailVerifiedAt: clock.now(),
      createdAt: clock.now(),
    };
    await database
      .insert(users)
      .values([MAIN_MEMBER, EMPTY_MEMBER].map((member) => ({ ...member, ...memberValues })))
      .onConflictDoNothing();

    const passwordHash = await hashWithBcrypt(LEGACY_PASSWORD, 10);
    await database
      .insert(legacyAccounts)
      .values(LEGACY_ACCOUNTS.map((account) => ({ ...account, passwordHash })))
      .onConflictDoNothing();
  },
};
