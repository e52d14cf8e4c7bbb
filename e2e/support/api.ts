import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

const OPERATOR_KEY = 'turna_dev_operator_key';
const MEMBER_PASSWORD = 'correct horse battery';

export type Member = { token: string; user: Schemas['User']; email: string; password: string };
export type Mail = { to: string; subject: string; text: string; html: string };

export function generateEmail() {
  return `ayse.${randomBytes(5).toString('hex')}@example.com`;
}

export function generateTrackingNo() {
  return `KP${randomInt(1e10, 1e11)}`;
}

/** Calls the API directly to arrange a test's data. A status other than 2xx throws. */
export class ApiClient {
  constructor(
    readonly url: string,
    private readonly headers: Record<string, string>,
  ) {}

  withToken(token: string) {
    return new ApiClient(this.url, { ...this.headers, Authorization: `Bearer ${token}` });
  }

  asOperator() {
    return this.withToken(OPERATOR_KEY);
  }

  async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...this.headers,
        ...(body && { 'Content-Type': 'application/json' }),
        'Idempotency-Key': randomUUID(),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  get<Result>(path: string) {
    return this.send<Result>('GET', path);
  }

  post<Result>(path: string, body?: object) {
    return this.send<Result>('POST', path, body);
  }

  /** Registers a member with a unique, unverified e-mail address. */
  async registerMember(fields: { name?: string; phone?: string } = {}): Promise<Member> {
    const credentials = { email: generateEmail(), password: MEMBER_PASSWORD };
    const session = await this.post<Pick<Member, 'token' | 'user'>>('/auth/register', {
      name: 'Ayşe Yılmaz',
      phone: '+905321234567',
      termsAccepted: true,
      ...credentials,
      ...fields,
    });
    return { ...credentials, ...session };
  }

  /** Signs in an existing member. Seeded members are shared by all tests: only read their data. */
  async signIn(credentials: { email: string; password: string }): Promise<Member> {
    const session = await this.post<Pick<Member, 'token' | 'user'>>('/auth/login', credentials);
    return { ...credentials, ...session };
  }

  /** Waits for a mail to `recipient` whose subject matches, and returns the newest. */
  async waitForMail(recipient: string, subjectPattern = /./): Promise<Mail> {
    const listMail = async () => {
      const messages = await this.get<Mail[]>(`/dev/mail?to=${encodeURIComponent(recipient)}`);
      return messages.filter(({ subject }) => subjectPattern.test(subject));
    };
    await expect.poll(listMail, `Mail to ${recipient}`).not.toHaveLength(0);
    return (await listMail())[0];
  }
}
