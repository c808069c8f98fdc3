import type { FileMoving } from '../storage/moving';
import type { EngineCall } from './call';

export const engineMoving = (call: EngineCall): FileMoving => ({
  createBatch: (address, record) => call('createBatch', { ...address, record }),
  moveToTrash: (address, files) => call('moveToTrash', { ...address, files }),
  restore: (address, files) => call('restore', { ...address, files }),
  purge: (address, heldNames) => call('purge', { ...address, heldNames }),
  deleteNow: (volume, files) => call('deleteNow', { volume, files }),
  tidyBatch: (address) => call('tidyBatch', address),
  listBatches: (volume) => call('listBatches', { volume }),
  readBatch: (address) => call('readBatch', address),
  fillReserve: (folder, bytes) => call('fillReserve', { folder, bytes }),
  releaseReserve: (folder, bytes) => call('releaseReserve', { folder, bytes }),
});
