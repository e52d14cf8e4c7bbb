import type { Logger } from 'pino';
import type { Stoppable } from '../src/lifecycle.ts';
import { devFeatures } from './features/index.ts';
import { createOperatorClient } from './operatorClient.ts';

const STEP_INTERVAL_MS = 20_000;

/** Plays the operator's scanners, counters and lockers, through the operator API alone. */
export function startSimulator(port: number, logger: Logger): Stoppable {
  const callOperatorApi = createOperatorClient(`http://127.0.0.1:${port}`);
  let stepIndex = 0;

  const timer = setInterval(() => {
    for (const feature of devFeatures) {
      feature
        .simulate?.(callOperatorApi, stepIndex)
        .catch((error: unknown) => logger.warn({ error }, 'Simulator step failed'));
    }
    stepIndex += 1;
  }, STEP_INTERVAL_MS);

  return { stop: async () => clearInterval(timer) };
}
