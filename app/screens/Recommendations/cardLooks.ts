import type { Card } from '../../../domain/cards';
import type { RecommendationKind } from '../../../domain/rating';
import type { Look } from '../../../theme/looks';

export const CARD_LOOKS: Record<RecommendationKind, { title: string; look: Look }> = {
  duplicates: { title: 'Exact copies', look: { icon: 'content-copy', tone: 'purple' } },
  downloads: { title: 'Old downloads', look: { icon: 'download-outline', tone: 'amber' } },
  oldMedia: { title: 'Old chat media', look: { icon: 'message-image-outline', tone: 'pink' } },
  blurry: { title: 'Blurry or similar', look: { icon: 'image-multiple-outline', tone: 'green' } },
  largeUnused: { title: 'Old large files', look: { icon: 'file-clock-outline', tone: 'orange' } },
};

const MAY_BE_THE_ONLY_COPY = 'These may be your only copies.';

const WHY: Record<RecommendationKind, { safe?: string; review: string }> = {
  duplicates: {
    safe: 'The originals stay.',
    review: 'The originals stay, but you may want these where they are.',
  },
  downloads: { safe: 'Installed apps stay as they are.', review: MAY_BE_THE_ONLY_COPY },
  oldMedia: { safe: 'Only received GIFs and statuses.', review: MAY_BE_THE_ONLY_COPY },
  blurry: { review: 'The sharpest of each similar set stays.' },
  largeUnused: { review: MAY_BE_THE_ONLY_COPY },
};

/** The card's reason, and why it has its rating. */
export function explanationOf({ kind, safety, reason }: Card) {
  const why = safety === 'caution' ? 'You or an app may still need these.' : WHY[kind][safety];
  return `${reason}. ${why ?? ''}`;
}
