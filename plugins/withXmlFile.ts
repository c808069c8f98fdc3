import { join } from 'node:path';
import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/** Adds a file that Expo's template lacks. `path` is under android/app/src. */
export const withXmlFile: ConfigPlugin<{ path: string; xml: object }> = (config, { path, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, 'app/src', path),
        xml,
      });
      return mod;
    },
  ]);
