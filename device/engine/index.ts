import type { EngineStorage } from '../storage';
import { engineAnalysis } from './analysis';
import { callThrough, type EngineTransport } from './call';
import { engineListing } from './listing';
import { engineMoving } from './moving';

export function createEngineStorage(transport: EngineTransport): EngineStorage {
  const call = callThrough(transport);
  return { ...engineListing(call), ...engineMoving(call), ...engineAnalysis(call) };
}
