import { mapValues, pick } from 'es-toolkit';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Device } from '../../device/device';
import type { Services } from '../../services';
import { launchForScanOnly } from '../host/desktopDevice';
import { analysisReport, timedAnalysis } from './analysis';
import { largeFilter, timedScan } from './timedScan';

const WARM_UP_SCANS = 3;

export async function scanReport(services: Services) {
  const { files, scan } = services;
  const { largeFiles, saved, elapsed } = await timedScan(services);
  const analysed = await timedAnalysis(services, elapsed);
  const last = await scan.last();
  const large = await files.page(largeFilter(services), 'largest', 0, Number.MAX_SAFE_INTEGER);
  return {
    fileCount: last?.fileCount,
    skipped: last?.skipped,
    categories: await files.categories({}),
    large: large.map((file) => pick(file, ['path', 'sizeBytes', 'category'])),
    ...(await analysisReport(services)),
    ms: mapValues({ largeFiles, saved, ...analysed }, (ms) => Math.round(ms)),
  };
}

export async function warmUp(deviceWith: (stateFolder: string) => Device) {
  for (let round = 0; round < WARM_UP_SCANS; round++) {
    const stateFolder = mkdtempSync(join(tmpdir(), 'unstow-warm-'));
    const services = await launchForScanOnly(deviceWith(stateFolder));
    await scanReport(services);
    await services.close();
    rmSync(stateFolder, { recursive: true });
  }
}
