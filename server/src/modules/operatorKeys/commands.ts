import { z } from 'zod';
import type { CliCommand } from '../serverModule.ts';
import { issueOperatorKey, listOperatorKeys, OPERATOR_SCOPES, revokeOperatorKey } from './keys.ts';

const ScopesSchema = z.array(z.enum(OPERATOR_SCOPES));

export const issueKeyCommand: CliCommand = {
  usage: 'issue-key <name> <scopes>',
  description: `Print a new operator API key; scopes, comma-separated: ${OPERATOR_SCOPES.join(', ')}`,
  async run(dependencies, name, scopeList) {
    const scopes = ScopesSchema.safeParse(scopeList.split(','));
    if (!scopes.success) {
      throw new Error(`Invalid scopes "${scopeList}"; expected any of ${OPERATOR_SCOPES.join()}`);
    }
    return issueOperatorKey(dependencies, name, scopes.data);
  },
};

export const revokeKeyCommand: CliCommand = {
  usage: 'revoke-key <name>',
  description: 'Revoke an operator API key',
  async run(dependencies, name) {
    await revokeOperatorKey(dependencies, name);
    return `Revoked "${name}".`;
  },
};

export const listKeysCommand: CliCommand = {
  usage: 'list-keys',
  description: 'List the name, scopes and creation time of each operator API key',
  async run(dependencies) {
    const keys = await listOperatorKeys(dependencies);
    return keys
      .map(({ name, scopes, createdAt }) => [name, scopes, createdAt.toISOString()].join('\t'))
      .join('\n');
  },
};
