import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import type { Member } from './authTokens.ts';
import type { ProfileUpdate, User } from './schemas.ts';
import { users } from './tables.ts';

export function toUser(member: Member): User {
  return {
    id: member.id,
    email: member.email,
    name: member.name,
    phone: member.phone,
    legacySource: member.legacySource,
    language: member.language,
    theme: member.theme,
    emailVerified: member.emailVerifiedAt !== null,
    createdAt: member.createdAt.toISOString(),
  };
}

export async function updateProfile(
  { database }: Dependencies,
  member: Member,
  update: ProfileUpdate,
): Promise<User> {
  if (Object.keys(update).length === 0) return toUser(member);
  const [updated] = await database
    .update(users)
    .set(update)
    .where(eq(users.id, member.id))
    .returning();
  if (!updated) throw new ApiError(commonProblems.unauthenticated);
  return toUser(updated);
}
