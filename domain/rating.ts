import {
  isAsSecure,
  isInMessenger,
  type CopyAttributes,
  type OriginalAttributes,
} from './duplicates';
import { isMedia } from './fileKind';
import type { PhotoGroupKind } from './photos';

/** In the order in which cards are shown. */
export const SAFETIES = ['safe', 'review', 'caution'] as const;

export type Safety = (typeof SAFETIES)[number];

export const SAFETY_LABELS: Record<Safety, string> = {
  safe: 'Safe',
  review: 'Review',
  caution: 'Caution',
};

export type RecommendationKind = 'duplicates' | 'downloads' | 'oldMedia' | 'blurry' | 'largeUnused';

export interface Rating {
  safety: Safety;
  reason: string;
}

export const OLD_DAYS = 60;
export const UNUSED_DAYS = 90;

/**
 * All that the rules know of a file. Files with the same traits get the same verdict, so a million
 * files take a few hundred verdicts. Kept, restored and empty files, originals and keepers get none.
 */
export interface Traits extends CopyAttributes {
  caution: boolean;
  large: boolean;
  /** In a messenger's GIF or status directory, outside Sent. */
  disposable: boolean;
  /** It is proven to be at least this old. */
  ageDays: number;
  /** Null when it is not known, as always on Android. */
  unopenedDays: number | null;
  flaw: PhotoGroupKind | null;
  /** Set when the file is a copy. */
  original: OriginalAttributes | null;
}

export interface Verdict {
  kind: RecommendationKind;
  safety: Safety;
}

interface Rule {
  kind: RecommendationKind;
  fits(file: Traits): boolean;
  isSafe?(file: Traits): boolean;
}

const isKnownUnopened = ({ unopenedDays }: Traits) => (unopenedDays ?? 0) >= OLD_DAYS;

/** A file joins the first that fits. Safe needs evidence; without it, the file is for review. */
const RULES: Rule[] = [
  {
    kind: 'duplicates',
    fits: (file) => file.original !== null,
    isSafe: (file) =>
      (isMedia(file.kind) || file.area === 'download') &&
      file.original !== null &&
      isAsSecure(file.original, file),
  },
  {
    kind: 'downloads',
    fits: (file) => file.area === 'download' && file.ageDays >= OLD_DAYS,
    isSafe: (file) =>
      isKnownUnopened(file) || file.kind === 'installer' || file.kind === 'unfinished',
  },
  {
    kind: 'oldMedia',
    fits: (file) => isInMessenger(file) && isMedia(file.kind) && file.ageDays >= OLD_DAYS,
    isSafe: (file) => isKnownUnopened(file) || file.disposable,
  },
  { kind: 'blurry', fits: (file) => file.flaw !== null },
  { kind: 'largeUnused', fits: (file) => file.large && file.ageDays >= UNUSED_DAYS },
];

/** Null for a file that is not recommended. */
export function verdictOn(file: Traits): Verdict | null {
  const rule = RULES.find(({ fits }) => fits(file));
  if (!rule) return null;
  if (file.caution) return { kind: rule.kind, safety: 'caution' };
  return { kind: rule.kind, safety: rule.isSafe?.(file) ? 'safe' : 'review' };
}
