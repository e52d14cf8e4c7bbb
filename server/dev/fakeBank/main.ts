import { parseArgs } from 'node:util';
import { startFakeBank } from './fakeBank.ts';

const { values } = parseArgs({ options: { port: { type: 'string', default: '4010' } } });
const bank = await startFakeBank(Number(values.port));
console.log(`The fake bank listens on ${bank.url}`);
