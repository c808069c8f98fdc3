import type { CoreServices } from '../core';
import { createDuplicatesService } from './duplicates';
import { createGroups } from './groups';
import { createPhotosService } from './photos';
import { createRecommendationsService } from './recommendations';
import { createRunner } from './runner';
import { createSpaceGoalService } from './spaceGoal';

export function createAnalysisServices(core: CoreServices) {
  const { events } = core;
  const groups = createGroups(core);
  const { run, cancel, catchUp } = createRunner(core, groups);

  let isRestoring = false;
  events.on('binProgress', (progress) => {
    if (isRestoring && progress === null) void catchUp();
    isRestoring = progress?.action === 'restore';
  });

  return {
    analysis: { run, cancel, status: groups.status },
    duplicates: createDuplicatesService(core, groups),
    photos: createPhotosService(groups),
    recommendations: createRecommendationsService(core, groups),
    spaceGoal: createSpaceGoalService(core, groups),
  };
}
