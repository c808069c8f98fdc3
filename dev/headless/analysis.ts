import { groupBy } from 'es-toolkit';
import type { Services } from '../../services';

const EVERYTHING = [0, Number.MAX_SAFE_INTEGER] as const;
const FIRST_PAGE = [0, 60] as const;

const pathsOf = (files: { path: string }[]) => files.map(({ path }) => path);

/** The paths of each group, in the order of the list. */
const grouped = <File extends { path: string }>(files: File[], keyOf: (file: File) => unknown) =>
  Object.values(groupBy(files, (file) => `group ${keyOf(file)}`)).map(pathsOf);

/** Analyses after a scan, reading the first page of each result as its screen would. */
export async function timedAnalysis(
  { analysis, duplicates, photos }: Services,
  elapsed: () => number,
) {
  await analysis.run({ photos: false });
  await duplicates.page(...FIRST_PAGE);
  const duplicatesMs = elapsed();
  await analysis.run();
  await photos.page('similar', ...FIRST_PAGE);
  return { duplicates: duplicatesMs, photos: elapsed() };
}

export async function analysisReport({ duplicates, photos, recommendations }: Services) {
  const twins = grouped(await duplicates.page(...EVERYTHING), ({ contentHash }) => contentHash);
  const clusters = grouped(await photos.page('similar', ...EVERYTHING), ({ group }) => group.id);
  const cards = (await recommendations.cards()) ?? [];
  return {
    duplicates: twins.map(([original, ...copies]) => ({ original, copies })),
    similar: clusters.map(([keeper, ...others]) => ({ keeper, others })),
    blurry: pathsOf(await photos.page('blurry', ...EVERYTHING)),
    recommendations: await Promise.all(
      cards.map(async ({ id, kind, safety, reason }) => ({
        kind,
        safety,
        reason,
        paths: pathsOf(await recommendations.page(id, ...EVERYTHING)),
      })),
    ),
  };
}
