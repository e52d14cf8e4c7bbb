import type { IncomingMessage } from 'node:http';
import type { Socket } from 'socket.io';
import type { Dependencies } from '../dependencies.ts';
import { getClientIp, getIpLimit } from '../http/ipLimits.ts';
import { findMemberByToken } from '../modules/auth/authTokens.ts';
import { hashToken } from '../values/secrets.ts';
import { getMemberRoom, getTokenRoom } from './rooms.ts';

/** Rejects with a `rate_limited` error once the client's address exceeds its limit. */
export function countHandshake({ config, rateLimiter }: Dependencies, request: IncomingMessage) {
  return rateLimiter.consume(getIpLimit(config, 'socketHandshakes'), getClientIp(request, config));
}

/** A socket without a token is a guest's. Returns whether the socket may connect. */
export async function authenticateSocket(
  dependencies: Dependencies,
  socket: Socket,
): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  if (!token) return true;
  if (typeof token !== 'string') return false;
  // One connection can present any number of tokens, and each costs a query.
  await countHandshake(dependencies, socket.request);
  const member = await findMemberByToken(dependencies, token);
  if (!member) return false;
  await socket.join([getMemberRoom(member.id), getTokenRoom(hashToken(token))]);
  return true;
}
