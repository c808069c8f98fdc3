import { str as crc32 } from 'crc-32';
import * as z from 'zod/mini';
import { folderOf } from '../paths';
import { classifyDirectory } from '../place';
import { DAY_MS } from '../units';
import { BIN_FOLDER } from './names';
import { MIN_UNATTENDED_DAYS, type Terms } from './terms';

const FORMAT_VERSION = 1;

/** A held file's name in its batch, and where it came from, relative to the volume. */
export type RecordEntry = [heldName: string, relativePath: string];

export interface BinRecord {
  /** Null unless the first line is sound and of a known version. */
  terms: Terms | null;
  paths: Map<string, string>;
}

const ESCAPING = new RegExp(`(^|/)\\.{0,2}(/|$)|\\0|^\\${BIN_FOLDER}(/|$)`, 'i');

/** True if the path stays on its volume and out of the bin. */
export const isConfined = (relativePath: string) => !ESCAPING.test(relativePath);

/** Android would turn a rename into an app's private folder into a copy. */
const canReturnTo = (relativePath: string) =>
  isConfined(relativePath) && classifyDirectory(folderOf(relativePath)).area !== 'appPrivate';

const time = z.int().check(z.gte(0), z.lte(Date.UTC(9999, 0)));

const undoTerms = z.object({
  hold: z.literal('undo'),
  deletedAt: time,
  expiresAt: z.null(),
  stayMs: z.null(),
  bootId: z.null(),
  uptimeMs: z.null(),
});

const retentionTerms = z
  .object({
    hold: z.literal('retention'),
    deletedAt: time,
    expiresAt: z.nullable(time),
    stayMs: time.check(z.gte(MIN_UNATTENDED_DAYS * DAY_MS)),
    bootId: z.string(),
    uptimeMs: time,
  })
  .check(
    z.refine(({ deletedAt, expiresAt, stayMs }) => (expiresAt ?? Infinity) >= deletedAt + stayMs),
  );

const header = z.object({
  version: z.literal(FORMAT_VERSION),
  terms: z.union([undoTerms, retentionTerms]),
});

const entry = z.tuple([z.string(), z.string().check(z.refine(canReturnTo))]);

const checksum = (json: string) => (crc32(json) >>> 0).toString(16).padStart(8, '0');

function writeLine(value: unknown): string {
  const json = JSON.stringify(value);
  return `${checksum(json)} ${json}\n`;
}

function readLine(line: string): unknown {
  const json = line.slice(line.indexOf(' ') + 1);
  if (line !== `${checksum(json)} ${json}`) return undefined;
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export const writeRecord = (terms: Terms, entries: RecordEntry[]) =>
  [{ version: FORMAT_VERSION, terms }, ...entries].map(writeLine).join('');

/** Any app can write to the bin, so nothing here is trusted. Each line stands or falls alone. */
export function readRecord(text: string): BinRecord {
  const [first, ...rest] = text.split('\n').map(readLine);
  const entries = rest
    .map((value) => entry.safeParse(value).data)
    .filter((pair) => pair !== undefined);
  return { terms: header.safeParse(first).data?.terms ?? null, paths: new Map(entries) };
}
