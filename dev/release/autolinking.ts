import { runTool } from './tools';

interface ExpoModules {
  modules: { projects: { sourceDir: string; modules: { classifier: string }[] }[] }[];
  configuration?: { buildFromSource: string[] };
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

export interface Linked {
  /** Each native library's Gradle project. */
  folders: string[];
  moduleClasses: string[];
  builtFromSource: string[];
}

const ask = <Answer>(command: string): Answer =>
  JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']));

/** What Gradle will link, from the two commands that Gradle itself asks. */
export function findLinked(): Linked {
  const { modules, configuration } = ask<ExpoModules>('resolve');
  const projects = modules.flatMap((module) => module.projects);
  const others = Object.values(ask<ReactNativeModules>('react-native-config').dependencies);
  return {
    folders: [...projects, ...others.map(({ platforms }) => platforms.android)].map(
      ({ sourceDir }) => sourceDir,
    ),
    moduleClasses: projects.flatMap((project) =>
      project.modules.map(({ classifier }) => classifier),
    ),
    builtFromSource: configuration?.buildFromSource ?? [],
  };
}
