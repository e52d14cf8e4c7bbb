import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { generateToken, hashToken } from '../../values/secrets.ts';
import { operatorKeys, operatorScopeEnum } from './tables.ts';

export const OPERATOR_SCOPES = operatorScopeEnum.enumValues;

export type OperatorScope = (typeof OPERATOR_SCOPES)[number];

/** Returns the key, of which only a hash is stored. */
export async function issueOperatorKey(
  { database, clock }: Dependencies,
  name: string,
  scopes: OperatorScope[],
): Promise<string> {
  const key = `turna_${generateToken()}`;
  const { rowCount } = await database
    .insert(operatorKeys)
    .values({ name, keyHash: hashToken(key), scopes, createdAt: clock.now() })
    .onConflictDoNothing();
  if (rowCount === 0) throw new Error(`An operator key named "${name}" already exists`);
  return key;
}

export async function revokeOperatorKey({ database }: Dependencies, name: string): Promise<void> {
  const { rowCount } = await database.delete(operatorKeys).where(eq(operatorKeys.name, name));
  if (rowCount === 0) throw new Error(`No operator key is named "${name}"`);
}

export function listOperatorKeys({ database }: Dependencies) {
  return database.select().from(operatorKeys).orderBy(operatorKeys.name);
}

/** Returns undefined for an unknown or revoked key. */
export async function findOperatorScopes({ database }: Dependencies, key: string) {
  const [row] = await database
    .select({ scopes: operatorKeys.scopes })
    .from(operatorKeys)
    .where(eq(operatorKeys.keyHash, hashToken(key)));
  return row?.scopes;
}
