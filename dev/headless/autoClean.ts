import type { Services } from '../../services';

export async function autoCleanOnce(_services: Services): Promise<unknown> {
  throw new Error('Auto-clean is not built yet.');
}
