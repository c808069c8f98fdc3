import { listOriginalPaths } from '../../database/analysis/duplicates';
import type { FileFilter } from '../../domain/fileFilter';
import { fewestToReach } from '../../domain/spaceGoal';
import type { CoreServices } from '../core';
import type { Groups } from './groups';

export const createSpaceGoalService = ({ device, files }: CoreServices, groups: Groups) => ({
  /** Uses internal storage only, since apps and the camera cannot use an SD card's free space. */
  async selectFiles(goalBytes: number, filter: FileFilter) {
    const [internalVolume] = await device.storage.getVolumes();
    const originalPaths = new Set(await groups.readIfFinished('duplicates', listOriginalPaths));
    const matchingFiles = await files.all({ ...filter, kept: 'hide' });
    const candidates = matchingFiles.filter(
      ({ path, volume, caution }) =>
        volume === internalVolume?.root && !caution && !originalPaths.has(path),
    );
    return fewestToReach(candidates, goalBytes);
  },
});
