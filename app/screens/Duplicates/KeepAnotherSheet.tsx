import { useState } from 'react';
import { Caption } from '../../../components/Caption';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { Duplicate } from '../../../domain/duplicates';
import { folderOf } from '../../../domain/paths';
import { readablePath } from '../../../domain/volume';
import { FOLDER_LOOK } from '../../../theme/looks';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useVolumes } from '../../hooks/useVolumes';
import { Pending } from '../../shell/Pending';

type Props = { staying: Duplicate; onChoose(copy: Duplicate): void; onClose(): void };

const SHOWN_AT_A_TIME = 30;

export function KeepAnotherSheet({ staying, onChoose, onClose }: Props) {
  const volumes = useVolumes();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const query = useLiveQuery(({ duplicates }) => duplicates.copiesOf(staying), staying.path, []);
  const copies = query.data ?? [];
  return (
    <Sheet title="Keep which one instead?" onClose={onClose}>
      <Text tone="muted">
        {`The one that you choose stays, and ${readablePath(staying.path, volumes)} becomes a copy.`}
      </Text>
      {!query.data && <Pending query={query} />}
      {copies.slice(0, shown).map((copy) => (
        <Tappable
          key={copy.path}
          onPress={() => {
            onClose();
            onChoose(copy);
          }}
        >
          <Caption
            look={FOLDER_LOOK}
            title={copy.name}
            detail={readablePath(folderOf(copy.path), volumes)}
          />
        </Tappable>
      ))}
      {copies.length > shown && (
        <TextButton label="Show more" onPress={() => setShown(shown + SHOWN_AT_A_TIME)} />
      )}
    </Sheet>
  );
}
