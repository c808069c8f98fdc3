import { breakDown } from '../../../domain/breakdown';
import { healthScore } from '../../../domain/health';
import type { Volume } from '../../../domain/volume';
import { readUsage } from '../../../services/overview';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** The slow parts are read on their own, so that the figures never wait for them. */
export function useStorage({ root, removable }: Volume, hasUsageAccess: boolean) {
  const query = useLiveQuery((services) => readUsage(services, root), root, [
    'files',
    'bin',
    'device',
  ]);
  const { data: safeBytes = null } = useLiveQuery(
    ({ recommendations }) => recommendations.safeBytes(root),
    root,
    ['files', 'keeps', 'analysis'],
  );
  const countsApps = hasUsageAccess && !removable;
  const { data: installedApps = null } = useLiveQuery(
    async ({ apps }) => (countsApps ? apps.list() : null),
    countsApps,
    ['device'],
  );
  const usage = query.data;
  return {
    query,
    storage: usage && {
      ...usage,
      score: healthScore(usage, safeBytes),
      shares: breakDown(usage, installedApps),
    },
  };
}
