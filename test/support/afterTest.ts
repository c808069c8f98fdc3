const steps = [];

/** Runs when the test ends, last registered first. */
export const afterTest = (step) => steps.push(step);

export async function cleanUp() {
  while (steps.length > 0) await steps.pop()();
}

afterEach(cleanUp);
