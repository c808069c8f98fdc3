import { clamp } from 'es-toolkit';
import type { DiskStats } from './volume';

export type HealthLabel = 'Healthy' | 'Fair' | 'Warning' | 'Critical';

function bonusFor(safeBytes: number | null, totalBytes: number) {
  if (safeBytes === null) return 0;
  if (safeBytes * 100 < totalBytes * 5) return 10;
  return safeBytes * 100 > totalBytes * 20 ? -10 : 0;
}

/** `safeBytes` is null before a scan has told how much is Safe to clean. */
export const healthScore = ({ freeBytes, totalBytes }: DiskStats, safeBytes: number | null) =>
  totalBytes > 0
    ? clamp(Math.round((160 * freeBytes) / totalBytes + bonusFor(safeBytes, totalBytes)), 0, 100)
    : 0;

export function healthLabel(score: number): HealthLabel {
  if (score >= 75) return 'Healthy';
  if (score >= 50) return 'Fair';
  return score >= 25 ? 'Warning' : 'Critical';
}
