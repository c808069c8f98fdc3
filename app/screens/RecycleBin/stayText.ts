import type { BinItem } from '../../../domain/bin/items';
import { countText } from '../../../domain/wording';

export function stayText({ daysLeft }: BinItem): string {
  if (daysLeft === null) return 'No expiry';
  return daysLeft === 0 ? 'Expired' : `${countText(daysLeft, 'day')} left`;
}
