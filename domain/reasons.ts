import { uniq, upperFirst } from 'es-toolkit';
import { ageInDays } from './age';
import type { FileEntry } from './file';
import type { FileKind } from './fileKind';
import { sourceLabel } from './place';
import type { RecommendationKind, Traits } from './rating';
import { countText } from './wording';

const NOUNS: Record<FileKind, string> = {
  photo: 'photo',
  video: 'video',
  audio: 'audio file',
  document: 'document',
  database: 'database',
  installer: 'installer',
  unfinished: 'unfinished file',
  archive: 'archive',
  other: 'file',
};

const SOURCES: Record<RecommendationKind, (file: Traits) => string> = {
  duplicates: () => 'duplicate',
  downloads: () => 'downloaded',
  oldMedia: ({ source }) => (source ? sourceLabel(source) : 'chat'),
  blurry: ({ flaw }) => flaw ?? 'blurry',
  largeUnused: () => 'large',
};

type Dates = Pick<FileEntry, 'modifiedAt' | 'lastOpenedAt'>;

function datesText({ modifiedAt, lastOpenedAt }: Dates, now: number, verb = 'modified') {
  const daysAgo = (date: number | null) => {
    const days = date === null ? null : ageInDays(date, now);
    return days === null ? null : `${countText(days, 'day')} ago`;
  };
  const modified = daysAgo(modifiedAt);
  return `${modified ? `${verb} ${modified}` : 'date unknown'}, last opened ${daysAgo(lastOpenedAt) ?? 'unknown'}`;
}

/** Names one or two things, and sums up more in one word. */
function named(words: string[], inOneWord: string) {
  const distinct = uniq(words);
  return distinct.length > 2 || distinct.includes(inOneWord) ? inOneWord : distinct.join(' and ');
}

/** "WhatsApp video, modified 152 days ago, last opened unknown". For several files, `dates` are the newest's. */
export function reasonFor(
  kind: RecommendationKind,
  files: { traits: Traits[]; count: number; dates: Dates },
  now: number,
) {
  const [ending, verb] = files.count > 1 ? ['s', 'modified at least'] : ['', 'modified'];
  const source = named(files.traits.map(SOURCES[kind]), 'chat');
  const nouns = files.traits.map((traits) => NOUNS[traits.kind] + ending);
  return `${upperFirst(source)} ${named(nouns, NOUNS.other + ending)}, ${datesText(files.dates, now, verb)}`;
}

function cautionSubject({ place, category, kind }: FileEntry) {
  if (place.chatBackup) return 'chat backup';
  return category === 'appData' ? 'app data' : NOUNS[kind];
}

/** Says what makes a file Caution. */
export function cautionReason(file: FileEntry, now: number) {
  const source = file.place.messenger ? `${sourceLabel(file.place.messenger)} ` : '';
  return `${upperFirst(source + cautionSubject(file))}, ${datesText(file, now)}`;
}
