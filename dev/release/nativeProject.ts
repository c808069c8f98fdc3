import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { PROJECT_ROOT } from '../projectRoot';
import { runTool } from './tools';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets', 'domain', 'plugins'];

type ExtractionRules = Record<string, { exclude?: { $: { domain: string; path: string } }[] }[]>;

/** Prebuilds a copy, since prebuild would wipe a developer's own android/. Returns the app's Gradle project. */
export function prebuild(scratch: string): string {
  for (const input of CONFIG_INPUTS)
    cpSync(join(PROJECT_ROOT, input), join(scratch, input), { recursive: true });
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(scratch, 'node_modules'));
  runTool('expo', ['prebuild', scratch, '--platform', 'android', '--no-install']);
  return join(scratch, 'android/app');
}

/** The ways in which data could leave the phone without a network permission of the app's own. */
export async function leakFaults(app: string): Promise<string[]> {
  const manifest = await readAndroidManifestAsync(join(app, 'src/main/AndroidManifest.xml'));
  const { $: application } = getMainApplicationOrThrow(manifest);
  const rulesFile = await XML.readXMLAsync({
    path: join(app, `src/main/res/${application['android:dataExtractionRules']?.slice(1)}.xml`),
    fallback: '<data-extraction-rules />',
  });
  const rules = rulesFile['data-extraction-rules'] as ExtractionRules;

  const faults = ['cloud-backup', 'device-transfer'].flatMap((way) =>
    ['root', 'file', 'database', 'sharedpref']
      .filter(
        (domain) =>
          !rules[way]?.[0]?.exclude?.some(({ $ }) => $.domain === domain && $.path === '.'),
      )
      .map((domain) => `The ${way} rules do not exclude the ${domain} domain.`),
  );
  if (application['android:allowBackup'] !== 'false') faults.push('allowBackup is not false.');
  if (
    getMainApplicationMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled') !== 'false'
  ) {
    faults.push('Firebase starts by itself.');
  }
  return faults;
}
