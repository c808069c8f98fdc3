import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference, partition, uniq } from 'es-toolkit';
import { XML, type AndroidConfig } from 'expo/config-plugins';
import { PERMISSIONS } from '../../domain/permissions';
import { GRADLE_PERMISSIONS } from './gradlePermissions';

const NETWORK = /INTERNET|NETWORK|WIFI|BLUETOOTH|NEARBY|NFC|SMS|c2dm/;

const existing = (folders: string[], names: string[]) =>
  folders.flatMap((folder) => names.map((name) => join(folder, name))).filter(existsSync);

/** What the release manifests of these Gradle projects ask for, and what they strike out. */
export async function permissionsOf(projects: string[]) {
  const manifests = await Promise.all(
    existing(projects, ['src/main/AndroidManifest.xml', 'src/release/AndroidManifest.xml']).map(
      (path) =>
        XML.readXMLAsync({ path }) as Promise<Partial<AndroidConfig.Manifest.AndroidManifest>>,
    ),
  );
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest?.['uses-permission'] ?? []),
    ...(manifest?.['uses-permission-sdk-23'] ?? []),
  ]);
  const [removed, asked] = partition(entries, ({ $ }) => $['tools:node'] === 'remove');
  const namesOf = (some: typeof entries) => some.map(({ $ }) => $['android:name']);
  return { asked: namesOf(asked), removed: namesOf(removed) };
}

/** Merges the app's permissions with its libraries' as Gradle does, and holds them against the audit screen's. */
export async function permissionFaults(
  app: { asked: string[]; removed: string[] },
  libraries: string[],
): Promise<string[]> {
  const { asked: fromLibraries } = await permissionsOf(libraries);
  const fromGradle = Object.values(GRADLE_PERMISSIONS).flat();
  const declared = difference(uniq([...app.asked, ...fromLibraries, ...fromGradle]), app.removed);
  const listed = PERMISSIONS.map(({ name }) => name);
  const buildFiles = existing(libraries, ['build.gradle', 'build.gradle.kts']).map((path) =>
    readFileSync(path, 'utf8'),
  );

  return [
    ...declared
      .filter((name) => NETWORK.test(name))
      .map((name) => `${name} is a network permission.`),
    ...difference(declared, listed).map(
      (name) => `${name} is declared, but not in domain/permissions.ts.`,
    ),
    ...difference(listed, declared).map(
      (name) => `${name} is in domain/permissions.ts, but not declared.`,
    ),
    ...Object.keys(GRADLE_PERMISSIONS)
      .filter((dependency) => !buildFiles.some((text) => text.includes(dependency)))
      .map(
        (dependency) =>
          `No library uses ${dependency} any more. Update dev/release/gradlePermissions.ts.`,
      ),
  ];
}
