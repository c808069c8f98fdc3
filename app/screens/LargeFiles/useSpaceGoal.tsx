import { useState } from 'react';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { FileEntry } from '../../../domain/file';
import { tallyOf } from '../../../domain/file';
import type { FileFilter } from '../../../domain/fileFilter';
import { Problem } from '../../../domain/problem';
import { sizeText } from '../../../domain/wording';
import type { Selection } from '../../hooks/useSelection';
import { useServices } from '../../hooks/useServices';
import { useVolumes } from '../../hooks/useVolumes';
import { SpaceGoalSheet } from './SpaceGoalSheet';

const NOTHING_TO_PICK = 'No file in this list can be picked. Lower the size or clear the filters.';

/** "I need N GB": selects files for the owner to review, and tracks the goal while they adjust them. */
export function useSpaceGoal(filter: FileFilter, selection: Selection<FileEntry>) {
  const { spaceGoal } = useServices();
  const [internal] = useVolumes();
  const [asking, setAsking] = useState(false);
  const [goalBytes, setGoalBytes] = useState<number | null>(null);
  if (goalBytes !== null && selection.tally.count === 0) setGoalBytes(null);

  async function pick(bytes: number) {
    const picked = await spaceGoal.selectFiles(bytes, filter);
    if (picked.length === 0) throw new Problem(NOTHING_TO_PICK);
    selection.replace(picked);
    setGoalBytes(bytes);
    setAsking(false);
  }

  const shortBytes =
    (goalBytes ?? 0) -
    tallyOf(selection.items.filter(({ volume }) => volume === internal?.root)).bytes;
  return {
    button: (
      <>
        <TextButton icon="target" label="I need space" onPress={() => setAsking(true)} />
        {asking && <SpaceGoalSheet onPick={pick} onClose={() => setAsking(false)} />}
      </>
    ),
    note: goalBytes !== null && (
      <Text
        role="status"
        aria-live="polite"
        variant="tag"
        tone={shortBytes > 0 ? 'amber' : 'green'}
        centred
      >
        {shortBytes > 0
          ? `These fall ${sizeText(shortBytes)} short of ${sizeText(goalBytes)}.`
          : `These reach ${sizeText(goalBytes)}. Look them over before you delete.`}
      </Text>
    ),
  };
}
