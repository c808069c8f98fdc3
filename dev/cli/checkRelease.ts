import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findLinked } from '../release/autolinking';
import { bundledSources, bundleFaults } from '../release/bundle';
import { leakFaults, prebuild } from '../release/nativeProject';
import { permissionFaults, permissionsOf } from '../release/permissions';

const MODULE = 'app.unstow.storage.binding.DeviceStorageModule';

function report(claim: string, faults: string[]) {
  console.log(`${faults.length === 0 ? 'ok    ' : 'FAILED'} ${claim}`);
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}

/** Checks all that can be known of the Android release without Android's SDK. */
async function checkRelease(scratch: string) {
  const linked = findLinked();
  report(
    'Autolinking finds the native module',
    linked.moduleClasses.includes(MODULE) ? [] : [`${MODULE} is not linked.`],
  );

  const app = prebuild(scratch);
  report(
    'The permissions are those on the audit screen, and none reaches a network',
    await permissionFaults(await permissionsOf([app]), linked.folders),
  );
  report('Backup, device transfer and Firebase are off', await leakFaults(app));
  report('The bundle has nothing from dev/ or test/', bundleFaults(bundledSources()));
}

const scratch = mkdtempSync(join(tmpdir(), 'unstow-release-'));
void checkRelease(scratch).finally(() => rmSync(scratch, { recursive: true }));
