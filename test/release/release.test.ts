import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findLinked } from '../../dev/release/autolinking';
import { bundleFaults } from '../../dev/release/bundle';
import { leakFaults } from '../../dev/release/nativeProject';
import { permissionFaults } from '../../dev/release/permissions';
import { PERMISSIONS } from '../../domain/permissions';
import { REMOVED_PERMISSIONS } from '../../plugins/removedPermissions';

const linked = findLinked();
const app = { asked: PERMISSIONS.map(({ name }) => name), removed: REMOVED_PERMISSIONS };
const project = mkdtempSync(join(tmpdir(), 'unstow-project-'));
afterAll(() => rmSync(project, { recursive: true }));

function projectWith(manifest) {
  mkdirSync(join(project, 'src/main'), { recursive: true });
  writeFileSync(join(project, 'src/main/AndroidManifest.xml'), `<manifest>${manifest}</manifest>`);
  return project;
}

test('acceptance check 10: with its libraries, the release has no network permission and none unlisted', async () => {
  expect(await permissionFaults(app, linked.folders)).toEqual([]);
});

describe('the patched expo-background-task', () => {
  function readSchedulerSource() {
    const moduleDirectory = linked.folders.find((path) => path.includes('expo-background-task'));
    const sourcePath = 'src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt';
    return readFileSync(join(moduleDirectory, sourcePath), 'utf8');
  }

  test('is built from source', () => {
    expect(linked.builtFromSource).toContain('expo-background-task');
  });

  test('has no network constraint', () => {
    expect(readSchedulerSource().match(/NetworkType\.\w+/g)).toEqual(['NetworkType.NOT_REQUIRED']);
  });

  test('ignores finished work when it looks up the current job', () => {
    expect(readSchedulerSource()).toContain('workInfos.firstOrNull { !it.state.isFinished }');
  });
});

describe('the release check notices', () => {
  test('a network permission that is no longer removed', async () => {
    const removed = app.removed.filter((name) => !name.endsWith('INTERNET'));
    expect(await permissionFaults({ ...app, removed }, linked.folders)).toContain(
      'android.permission.INTERNET is a network permission.',
    );
  });

  test('a permission that a new library brings', async () => {
    const library = projectWith('<uses-permission android:name="android.permission.CAMERA" />');
    expect(await permissionFaults(app, [...linked.folders, library])).toEqual([
      expect.stringContaining('CAMERA is declared'),
    ]);
  });

  test('a Gradle dependency that has moved on', async () => {
    const others = linked.folders.filter((path) => !path.includes('expo-background-task'));
    expect(await permissionFaults(app, others)).toEqual([expect.stringContaining('androidx.work')]);
  });

  test('backup and Firebase left on', async () => {
    const faults = await leakFaults(projectWith('<application android:name=".MainApplication" />'));
    expect(faults).toEqual(
      expect.arrayContaining([
        'allowBackup is not false.',
        'The device-transfer rules do not exclude the file domain.',
        'Firebase starts by itself.',
      ]),
    );
  });

  test('a stand-in in the bundle', () => {
    expect(bundleFaults(['index.ts', 'test/device.ts', 'node_modules/a/test/b.js'])).toEqual([
      'The bundle lacks the real device.',
      'The bundle holds test/device.ts.',
    ]);
  });
});
