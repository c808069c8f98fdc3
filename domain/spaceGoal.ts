/**
 * The fewest files that reach the goal, or all of them if they fall short. The last pick is the
 * smallest that will do, so that a goal of 1 GB does not take a 9 GB film when a 1.2 GB one is there.
 */
export function fewestToReach<File extends { sizeBytes: number }>(
  largestFirst: File[],
  goalBytes: number,
): File[] {
  let missing = goalBytes;
  for (const [at, file] of largestFirst.entries()) {
    if (file.sizeBytes >= missing) {
      const enough = largestFirst.slice(at).filter(({ sizeBytes }) => sizeBytes >= missing);
      return [...largestFirst.slice(0, at), ...enough.slice(-1)];
    }
    missing -= file.sizeBytes;
  }
  return largestFirst;
}
