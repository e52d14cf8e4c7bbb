import type { Schemas } from '@/lib/api/types';

import type { ApiClient, Member } from './api';

/** Finds a product of the sample catalogue by its English title. */
export async function findProduct(api: ApiClient, title: string) {
  const { items } = await api.get<{ items: Schemas['Product'][] }>(
    `/products?query=${encodeURIComponent(title)}`,
  );
  return items[0];
}

/** Registers a member whose basket holds `lines`. */
export async function registerBuyer(
  api: ApiClient,
  lines: { productId: string; qty: number }[],
): Promise<Member> {
  const member = await api.registerMember();
  for (const line of lines) await api.withToken(member.token).post('/basket/lines', line);
  return member;
}
