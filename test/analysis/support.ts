import { groupBy } from 'es-toolkit';

export const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp/Media';

export const picture = (hash, sharpness = 200) => ({
  scene: 0,
  width: 40,
  height: 30,
  hash,
  sharpness,
});

export async function launchAndAnalyse(phone) {
  const app = await phone.launchAndScan();
  await app.analysis.run();
  expect(phone.problems).toEqual([]);
  return app;
}

const pathsOn = (phone, files) => files.map(({ path }) => path.replace(`${phone.internal}/`, ''));

const groupsOf = (phone, files, keyOf) =>
  Object.values(groupBy(files, (file) => `group ${keyOf(file)}`)).map((group) =>
    pathsOn(phone, group),
  );

/** Each group's paths, the one that stays first. */
export const duplicatesIn = async (phone, app) =>
  groupsOf(phone, await app.duplicates.page(0, 1000), ({ contentHash }) => contentHash);

export const clustersIn = async (phone, app) =>
  groupsOf(phone, await app.photos.all('similar'), ({ group }) => group.id);

export const blurryIn = async (phone, app) => pathsOn(phone, await app.photos.all('blurry')).sort();

/** Each recommended file's card, by path. */
export async function cardsIn(phone, { recommendations }) {
  const entries = [];
  for (const { id, count } of await recommendations.cards()) {
    const paths = pathsOn(phone, await recommendations.files(id));
    expect(paths).toHaveLength(count);
    entries.push(...paths.map((path) => [path, id]));
  }
  const byPath = Object.fromEntries(entries);
  expect(Object.keys(byPath)).toHaveLength(entries.length);
  return byPath;
}

/** Returns the list that the path of every file whose content is read goes into. */
export function watchReads(
  { device: { storage } },
  calls = ['sampleFiles', 'hashFiles', 'measurePhotos'],
) {
  const paths = [];
  for (const name of calls) {
    const read = storage[name];
    storage[name] = (files, ...rest) => {
      paths.push(...files.map(({ path }) => path));
      return read(files, ...rest);
    };
  }
  return paths;
}
