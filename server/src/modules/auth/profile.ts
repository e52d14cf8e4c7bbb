import type { Member } from './authTokens.ts';
import type { User } from './schemas.ts';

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
