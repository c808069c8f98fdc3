import type { SystemStorage } from '../../device/storage/system';

const nothingFound = async (asked: string[]) => asked.map(() => null);
const declined = async () => false;

/** A desktop has no apps to measure and no MediaStore. */
export const WITHOUT_ANDROID = {
  getAppUsage: async () => [],
  announceChanges: async () => {},
  findMediaUris: nothingFound,
  findMediaPaths: nothingFound,
  listSystemHeld: async () => [],
  requestMediaDelete: declined,
  requestMediaRestore: declined,
  requestMediaPurge: declined,
} satisfies Partial<SystemStorage>;
