import type { Part, Rest } from '../../../domain/treemap';
import { numberText } from '../../../domain/wording';
import type { Look } from '../../../theme/looks';
import type { Tone } from '../../../theme/tokens';

const TONES: Tone[] = ['blue', 'pink', 'green', 'amber', 'purple', 'teal', 'orange'];

/** `rank` is the place by size, so that a tile and its row share a colour. */
export const lookOf = ({ kind }: Part | Rest, rank: number): Look => ({
  icon: kind === 'files' ? 'file-multiple-outline' : 'folder-outline',
  tone: (kind !== 'rest' && TONES[rank % TONES.length]) || 'grey',
});

export function titleOf(item: Part | Rest) {
  if (item.kind === 'rest') return `${numberText(item.partCount)} smaller`;
  return item.kind === 'files' ? 'Files here' : item.folder.name;
}
