export type Safety = 'safe' | 'review' | 'caution';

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
