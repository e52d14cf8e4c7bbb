export const DEV_PASSWORD = 'turna-dev-1';

/** The member whom every feature's seed fills with data. */
export const MAIN_MEMBER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'elif@example.com',
  name: 'Elif Yılmaz',
  phone: '+905321234567',
};

/** Owns nothing, and so shows the empty states. */
export const EMPTY_MEMBER = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'mert@example.com',
  name: 'Mert Kaya',
  phone: '+905421234567',
};

export const LEGACY_PASSWORD = 'eski-sifre';

/** The first creates a member. The second has the main member's e-mail, so it asks to be linked. */
export const LEGACY_ACCOUNTS = [
  {
    source: 'telegram',
    username: 'kemal.aydin',
    email: 'kemal@example.com',
    name: 'Kemal Aydın',
    phone: '+905331234567',
  },
  {
    source: 'philately',
    username: 'elifpul',
    email: MAIN_MEMBER.email,
    name: MAIN_MEMBER.name,
    phone: MAIN_MEMBER.phone,
  },
] as const;
