import express from 'express';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { listenOnLoopback } from '../loopback';
import { PROJECT_ROOT } from '../projectRoot';
import { runTool } from '../release/tools';

const EXPORTS = join(PROJECT_ROOT, 'dev/.cache/preview');
/** Whatever else there is counts as a source, so a new folder never leaves the export stale. */
const NEVER_BUNDLED =
  /(^|\/)(\.|node_modules$)|^(android|dist|docs|test-results|playwright-report|dev\/(bench|cli))$|^test\/(?!standIn)|\.(md|kt|log)$/;

const sourcesIn = (folder: string): string[] =>
  readdirSync(join(PROJECT_ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (NEVER_BUNDLED.test(path) || entry.isSymbolicLink()) return [];
    return entry.isDirectory() ? sourcesIn(path) : path;
  });

/** Makes a production build of the preview, unless these sources already have one. */
function exportPreview(): string {
  const hash = createHash('sha256');
  for (const path of sourcesIn(''))
    hash.update(path).update(readFileSync(join(PROJECT_ROOT, path)));
  const folder = join(EXPORTS, hash.digest('hex').slice(0, 16));
  if (existsSync(folder)) return folder;

  console.error('Exporting the preview…');
  rmSync(EXPORTS, { recursive: true, force: true });
  const unfinished = `${folder}.${process.pid}`;
  runTool('expo', ['export', '--output-dir', unfinished, '--platform', 'web', 'dev']);
  renameSync(unfinished, folder);
  return folder;
}

export const servePreview = () => listenOnLoopback(express().use(express.static(exportPreview())));
