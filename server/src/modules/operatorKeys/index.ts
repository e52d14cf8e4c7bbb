import type { ServerModule } from '../serverModule.ts';
import { issueKeyCommand, listKeysCommand, revokeKeyCommand } from './commands.ts';

export const operatorKeysModule: ServerModule = {
  commands: [issueKeyCommand, revokeKeyCommand, listKeysCommand],
};
