import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { revokeMemberTokens, type Member } from './authTokens.ts';
import { confirmPassword, lockVerifiedMember } from './credentials.ts';
import { authProblems } from './problems.ts';
import type { DeletionWarnings } from './schemas.ts';
import { users } from './tables.ts';

export async function getDeletionWarnings(
  dependencies: Dependencies,
  member: Member,
): Promise<DeletionWarnings> {
  const warnings = { readyParcelCount: 0, pendingRefundCount: 0 };
  for (const module of dependencies.modules) {
    Object.assign(warnings, await module.countDeletionWarnings?.(dependencies, member));
  }
  return warnings;
}

/** Each module erases or detaches its rows first; foreign keys then cascade to the rest. */
export async function deleteAccount(dependencies: Dependencies, member: Member, password: string) {
  await confirmPassword(dependencies, { email: member.email, password, field: 'password' });
  await dependencies.database.transaction(async (transaction) => {
    await lockVerifiedMember(transaction, member, authProblems.incorrect_password);
    for (const module of dependencies.modules) {
      await module.deleteMemberData?.(dependencies, transaction, member.id);
    }
    await revokeMemberTokens(transaction, member.id);
    await transaction.delete(users).where(eq(users.id, member.id));
  });
}
