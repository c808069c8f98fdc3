import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withXmlFile } from './withXmlFile';

const RULES = 'data_extraction_rules';
const PRIVATE_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const DOMAINS = [
  ...PRIVATE_DOMAINS,
  ...PRIVATE_DOMAINS.map((domain) => `device_${domain}`),
  'external',
];
const NOTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/**
 * The database names every file on the phone. Since Android 12, `allowBackup: false` stops only the
 * cloud copy, so these rules stop the copy to a new phone as well.
 */
const withNoBackup: ConfigPlugin = (config) =>
  withAndroidManifest(
    withXmlFile(config, {
      path: `main/res/xml/${RULES}.xml`,
      xml: { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } },
    }),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
      application.$['android:fullBackupContent'] = 'false';
      return mod;
    },
  );

export default withNoBackup;
