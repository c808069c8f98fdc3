import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { uniq } from 'es-toolkit';
import { ENGINE_SOURCES, kotlinFilesIn } from '../../dev/host/buildEngine';
import { PROJECT_ROOT } from '../../dev/projectRoot';

const textOf = (...paths) =>
  paths.map((path) => readFileSync(resolve(PROJECT_ROOT, path), 'utf8')).join('\n');
const textIn = (folder) =>
  textOf(...readdirSync(join(PROJECT_ROOT, folder)).map((name) => join(folder, name)));
const found = (text, pattern, describe = (name) => name) =>
  uniq(Array.from(text.matchAll(pattern), ([, ...groups]) => describe(...groups))).sort();

const binding = textOf(...kotlinFilesIn(join(ENGINE_SOURCES, '../binding')));
const [resultTypes, moduleType] = textOf('device/expo/nativeModule.ts').split(
  'interface DeviceStorageModule',
);
const TYPESCRIPT_TYPES = { String: 'string', 'List<String>': 'string[]', Boolean: 'boolean' };

test('TypeScript and Kotlin declare the same functions, with the same parameters', () => {
  const inKotlin = found(
    binding,
    /(Async)?Function\("(\w+)"\)(?: Coroutine)? \{(?: (\w+: .*?) ->)?/g,
    (async, name, parameters = '') => {
      const typed = parameters
        .replace(', promise: Promise', '')
        .replace(/(?<=: )[\w<>]+/g, (type) => TYPESCRIPT_TYPES[type]);
      return `${name}(${typed})${async ? ' async' : ''}`;
    },
  );
  const inTypeScript = found(
    moduleType,
    /^ {2}(\w+\(.*\)): (Promise)?/gm,
    (signature, async) => `${signature}${async ? ' async' : ''}`,
  );
  expect(inKotlin).toContain('callEngine(name: string, argumentsJson: string) async');
  expect(inTypeScript).toEqual(inKotlin);
});

test('TypeScript calls every function and listens to every event that Kotlin declares, and no other', () => {
  const device = textIn('device/expo');
  expect(found(device, /\bnative\s*\.(?!addListener)(\w+)\(/g)).toEqual(
    found(binding, /Function\("(\w+)"/g),
  );
  expect(found(device, /\bnative\s*\.addListener\('(\w+)'/g)).toEqual(
    found(binding, /sendEvent\("(\w+)"/g),
  );
});

test('Kotlin answers with the fields that TypeScript reads', () => {
  // Expo's own code fills in an AskingState.
  const ours = resultTypes.replace(/interface AskingState \{[^}]*\}/, '');
  expect(found(ours, /^ {2}(\w+):/gm)).toEqual(found(binding, /"(\w+)" to /g));
});

test('TypeScript makes exactly the calls in the engine’s tables', () => {
  const tables = textOf(
    ...kotlinFilesIn(ENGINE_SOURCES).filter((path) => path.endsWith('Calls.kt')),
  );
  const calls = found(textIn('device/engine'), /\bcall(?:<[^(]*>)?\(\s*'(\w+)'/g);
  expect(calls).toContain('compareFiles');
  expect(calls).toEqual(found(tables, /"(\w+)" to\s+\{/g));
});
