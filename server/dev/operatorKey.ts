import type { Dependencies } from '../src/dependencies.ts';
import { OPERATOR_SCOPES } from '../src/modules/operatorKeys/keys.ts';
import { operatorKeys } from '../src/modules/operatorKeys/tables.ts';
import { hashToken } from '../src/values/secrets.ts';

export const DEV_OPERATOR_KEY = 'turna_dev_operator_key';

export async function seedOperatorKey({ database, clock }: Dependencies): Promise<void> {
  const values = { keyHash: hashToken(DEV_OPERATOR_KEY), scopes: OPERATOR_SCOPES };
  await database
    .insert(operatorKeys)
    .values({ name: 'dev', createdAt: clock.now(), ...values })
    .onConflictDoUpdate({ target: operatorKeys.name, set: values });
}
