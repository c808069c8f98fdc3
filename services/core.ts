import { createBinService } from './bin';
import type { ServiceContext } from './context';
import { createFilesService } from './files';
import { createKeepsService } from './keeps';
import { createScanService } from './scan';

export type CoreServices = ReturnType<typeof createCoreServices>;

/** Scanning and safe cleanup, which every other service builds on. */
export const createCoreServices = (context: ServiceContext) => ({
  ...context,
  scan: createScanService(context),
  files: createFilesService(context),
  keeps: createKeepsService(context),
  bin: createBinService(context),
});
