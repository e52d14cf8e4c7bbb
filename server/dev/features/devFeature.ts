import type { Hono } from 'hono';
import type { Dependencies } from '../../src/dependencies.ts';
import type { OperatorClient } from '../operatorClient.ts';

/** What a feature contributes to the development server. */
export interface DevFeature {
  /** Runs on every start, so it must be idempotent. */
  seed?(dependencies: Dependencies): Promise<void>;
  /** Runs on every simulator step; `stepIndex` counts from 0. */
  simulate?(callOperatorApi: OperatorClient, stepIndex: number): Promise<void>;
  /** Mounted under `/dev`. */
  createRouter?(dependencies: Dependencies): Hono;
}
