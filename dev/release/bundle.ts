import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';
import { runTool } from './tools';

const OUTPUT = join(PROJECT_ROOT, '.cache/release');
const SCRIPTS = join(OUTPUT, '_expo/static/js/android');

/** Exports the release bundle and returns the files in it, as paths from the project's root. */
export function bundledSources(): string[] {
  runTool('expo', [
    ...['export', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT],
    // Hermes ships no compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ]);
  return readdirSync(SCRIPTS)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(SCRIPTS, name), 'utf8')).sources)
    .map((source) => source.replace(/^\//, ''));
}

export const bundleFaults = (sources: string[]): string[] => [
  ...(sources.includes('device/expo/nativeModule.ts') ? [] : ['The bundle lacks the real device.']),
  ...sources
    .filter((source) => /^(dev|test|node_modules\/unstow-dev)\//.test(source))
    .map((source) => `The bundle holds ${source}.`),
];
