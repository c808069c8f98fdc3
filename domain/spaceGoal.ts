/** The fewest files that reach the goal, or all of them if they fall short. */
export function fewestToReach<File extends { sizeBytes: number }>(
  largestFirst: File[],
  goalBytes: number,
): File[] {
  let bytes = 0;
  const last = largestFirst.findIndex(({ sizeBytes }) => (bytes += sizeBytes) >= goalBytes);
  return last < 0 ? largestFirst : largestFirst.slice(0, last + 1);
}
