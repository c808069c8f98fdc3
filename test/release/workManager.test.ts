import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../../dev/projectRoot';
import withWorkManagerSetup from '../../plugins/withWorkManagerSetup';

const MODULE_DIRECTORY = 'modules/device-storage/android';

const readProjectFile = (...segments) => readFileSync(join(PROJECT_ROOT, ...segments), 'utf8');

async function getStartupEntries() {
  const config = withWorkManagerSetup({ name: 'Unstow', slug: 'unstow' });
  const { modResults } = await config.mods.android.manifest({
    ...config,
    modRequest: {},
    modResults: {
      manifest: { $: {}, application: [{ $: { 'android:name': '.MainApplication' } }] },
    },
  });
  return modResults.manifest.application[0].provider[0]['meta-data'].map(({ $ }) => $);
}

test('the manifest removes the default WorkManager initializer', async () => {
  expect(await getStartupEntries()).toContainEqual({
    'android:name': 'androidx.work.WorkManagerInitializer',
    'tools:node': 'remove',
  });
});

test('the manifest registers an initializer class that the binding declares', async () => {
  const entries = await getStartupEntries();
  const initializer = entries.find((entry) => entry['android:value'] === 'androidx.startup');
  const segments = initializer['android:name'].split('.');
  expect(readProjectFile(MODULE_DIRECTORY, `src/main/java/${segments.join('/')}.kt`)).toContain(
    `class ${segments.at(-1)} : Initializer<WorkManager>`,
  );
});

test('the binding and expo-background-task depend on the same WorkManager version', () => {
  const readVersion = (directory) =>
    readProjectFile(directory, 'build.gradle').match(/androidx\.work:[\w-]+:([\d.]+)/)[1];
  expect(readVersion(MODULE_DIRECTORY)).toBe(
    readVersion('node_modules/expo-background-task/android'),
  );
});
