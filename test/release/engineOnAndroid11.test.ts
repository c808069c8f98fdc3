import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { ENGINE_SOURCES, kotlinFilesIn } from '../../dev/host/buildEngine';
import { PROJECT_ROOT } from '../../dev/projectRoot';

const ON_ANDROID = /^(app\/unstow|kotlin|java\/(io|lang|math|nio|security|text|time|util))\//;

const TRAPS = [
  /^java\/lang\/(management|instrument)\//,
  // Android throws a SecurityException.
  /\.getFileStores?$/,
  // Shared storage has no links.
  /Files\.create(Symbolic)?Link$/,
  // Against Android 15's SDK or later, these compile to List methods that older phones lack.
  /CollectionsKt\.remove(First|Last)$/,
];

const classes = mkdtempSync(join(tmpdir(), 'unstow-classes-'));
afterAll(() => rmSync(classes, { recursive: true }));

test('the engine makes no call that Android 11 lacks', () => {
  // Android 11's class library is Java 8's.
  const { status, stderr } = spawnSync(
    join(PROJECT_ROOT, 'node_modules/kotlin-compiler/bin/kotlinc'),
    [
      '-J-XX:TieredStopAtLevel=1',
      '-Xjdk-release=1.8',
      ...kotlinFilesIn(ENGINE_SOURCES),
      '-d',
      classes,
    ],
    { encoding: 'utf8' },
  );
  expect({ status, errors: stderr.match(/.*error:.*/g) }).toEqual({ status: 0, errors: null });

  const files = readdirSync(classes, { recursive: true }).filter((name) => name.endsWith('.class'));
  const listing = execFileSync('javap', ['-v', ...files], {
    cwd: classes,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const calls = uniq(
    Array.from(
      listing.matchAll(/(?:Method|Field)ref .*\/\/ +([\w/$]+\.[^:]+):/g),
      ([, call]) => call,
    ),
  );

  expect(calls).toContain('java/nio/file/Paths.get');
  expect(
    calls.filter((call) => !ON_ANDROID.test(call) || TRAPS.some((trap) => trap.test(call))),
  ).toEqual([]);
}, 240_000);
