import type { PushGateway } from '@/lib/services/AppServices';

/** Turna has no push vendor: registration is refused, so the app polls while in the foreground. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
};
