import { attempt } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterTest } from '../../support/afterTest';

const SIZE_BYTES = 96 * 2 ** 20;

const run = (command, ...args) => execFileSync(command, args, { stdio: 'pipe' });

function mountImage(at, format, type) {
  const image = `${at}.img`;
  fs.writeFileSync(image, '');
  fs.truncateSync(image, SIZE_BYTES);
  run(...format, image);
  run('mount', '-t', type, '-o', 'loop', image, at);
}

const MOUNTERS = {
  tmpfs: (at) => run('mount', '-t', 'tmpfs', '-o', `size=${SIZE_BYTES}`, 'tmpfs', at),
  ext4: (at) => mountImage(at, ['mkfs.ext4', '-q', '-m', '0', '-b', '4096'], 'ext4'),
  exFAT: (at) => mountImage(at, ['mkfs.exfat'], 'exfat-fuse'),
};

function mount(kind) {
  const folder = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'unstow-volume-')));
  const root = join(folder, 'volume');
  fs.mkdirSync(root);
  const [refusal] = attempt(() => MOUNTERS[kind](root));
  function unmount() {
    if (!refusal) run('umount', root);
    fs.rmSync(folder, { recursive: true });
  }
  return { root, refusal, unmount };
}

/** `describe`, skipped where this user or machine cannot mount such a volume. */
export function describeOn(kind) {
  const { refusal, unmount } = mount(kind);
  unmount();
  return refusal ? describe.skip : describe;
}

/** A real, empty file system of about 100 MB, until the test ends. */
export function smallVolume(kind) {
  const { root, refusal, unmount } = mount(kind);
  afterTest(unmount);
  if (refusal) throw refusal;
  return root;
}

/** Writes until the volume itself says that it is full, then gives `freeBytes` back. */
export function fillVolume(root, freeBytes = 0) {
  const filler = fs.openSync(join(root, 'filler'), 'a');
  for (const block of [Buffer.alloc(2 ** 20), Buffer.alloc(4096), Buffer.alloc(1)]) {
    fs.fsyncSync(filler);
    expect(() => {
      for (;;) fs.writeSync(filler, block);
    }).toThrow('ENOSPC');
  }
  fs.ftruncateSync(filler, fs.fstatSync(filler).size - freeBytes);
  fs.fsyncSync(filler);
  fs.closeSync(filler);
}
