/** An error whose message is written for the owner. */
export class Problem extends Error {
  override name = 'Problem';
}

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|No space left/i;

function* causesOf(error: unknown): Generator<Error> {
  for (let cause = error; cause instanceof Error; cause = cause.cause) yield cause;
}

export const isDiskFull = (error: unknown) =>
  [...causesOf(error)].some(({ message }) => DISK_FULL.test(message));

/** What a screen says of an error. Raw errors never reach the owner. */
export function explain(error: unknown, otherwise = 'Something went wrong. Try again.'): string {
  const problem = [...causesOf(error)].find((cause) => cause instanceof Problem);
  if (problem) return problem.message;
  return isDiskFull(error)
    ? 'The phone has no space left. Empty the bin and try again.'
    : otherwise;
}
