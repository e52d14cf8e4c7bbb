import type { User } from '@/lib/auth/authStore';

export const TEST_TOKEN = 'test-token';

export const testMember: User = {
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  email: 'ayse@example.com',
  name: 'Ayşe Yılmaz',
  phone: '+905321234567',
  legacySource: 'none',
  language: 'en',
  theme: 'system',
  emailVerified: true,
  createdAt: '2026-03-02T09:00:00.000Z',
};
