import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';

export const ENGINE_SOURCES =
  'modules/device-storage/android/src/main/java/app/unstow/storage/engine';
const HOST_SOURCES = 'dev/host/kotlin';
const COMPILER = join(PROJECT_ROOT, 'node_modules/kotlin-compiler');
const JARS = join(PROJECT_ROOT, '.cache/engine');

export const kotlinFilesIn = (folder: string) =>
  readdirSync(join(PROJECT_ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.kt'))
    .sort()
    .map((name) => join(PROJECT_ROOT, folder, name));

function compile(sources: string[], jar: string) {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('The Kotlin engine needs JDK 17 or newer, and `java` is not on PATH.');
  }
  console.error('Compiling the Kotlin engine…');
  mkdirSync(JARS, { recursive: true });
  const unfinished = `${jar}.${process.pid}.jar`;
  const { status } = spawnSync(
    join(COMPILER, 'bin/kotlinc'),
    ['-J-XX:TieredStopAtLevel=1', '-Werror', '-jvm-target', '17', ...sources, '-d', unfinished],
    // Standard output is kept for the headless command's one JSON value.
    { stdio: ['ignore', 2, 2] },
  );
  if (status !== 0) throw new Error('The Kotlin engine did not compile.');
  renameSync(unfinished, jar);
}

/** Compiles the engine and its desktop host unless these sources already were. Returns the class path. */
export function buildEngine(): string[] {
  const sources = [ENGINE_SOURCES, HOST_SOURCES].flatMap(kotlinFilesIn);
  const hash = createHash('sha256');
  for (const source of sources) hash.update(readFileSync(source));
  const jar = join(JARS, `${hash.digest('hex').slice(0, 16)}.jar`);
  if (!existsSync(jar)) compile(sources, jar);
  return [jar, join(COMPILER, 'lib/kotlin-stdlib.jar')];
}
