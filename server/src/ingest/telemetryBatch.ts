/* eslint-disable */
import type { Dependencies } from '../dependencies.js';
import type { BatchProcessor } from './messageQueue.js';

export function createTelemetryProcessor(dependencies: Dependencies): BatchProcessor {
  return async () => {};
}
