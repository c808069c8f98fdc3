import { ButtonRow } from '../../components/ButtonRow';
import { Fact } from '../../components/Fact';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { SafetyBadge } from '../../components/SafetyBadge';
import { Text } from '../../components/Text';
import type { FileEntry } from '../../domain/file';
import { folderOf } from '../../domain/paths';
import { readablePath } from '../../domain/volume';
import { countText } from '../../domain/wording';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useVolumes } from '../hooks/useVolumes';
import { FileSheet } from './FileSheet';
import { OpenButton } from './OpenButton';
import { useKeep } from './useKeep';

type Props = {
  file: FileEntry;
  onClose(): void;
  /** Without it the sheet has no Delete button. `otherCopy` is the first copy that the sheet lists. */
  onDelete?(otherCopy: FileEntry | undefined): void;
};

const COPIES_SHOWN = 5;

function copiesText(copies: FileEntry[] | null | undefined) {
  if (!copies) return 'Not checked yet';
  return copies.length === 0
    ? 'No other copy on this phone'
    : countText(copies.length, 'other copy', 'other copies');
}

export function FileDetails({ file, onClose, onDelete }: Props) {
  const { path, name } = file;
  const volumes = useVolumes();
  const { keep, release } = useKeep();
  const { data: rating } = useLiveQuery(
    ({ recommendations }) => recommendations.ratingOf(file),
    path,
    ['analysis'],
  );
  const { data: copies } = useLiveQuery(({ duplicates }) => duplicates.copiesOf(file), path, [
    'analysis',
  ]);
  const { data: kept } = useLiveQuery(({ keeps }) => keeps.covering(path), path, ['keeps']);
  const closeThen = (act: () => void) => () => {
    onClose();
    act();
  };

  const verdict = rating ? (
    <Row wrap>
      <SafetyBadge safety={rating.safety} />
      <Text variant="caption" tone="muted" style={{ flexGrow: 1, flexBasis: 160 }}>
        {rating.reason}
      </Text>
    </Row>
  ) : (
    <Text variant="caption" tone="muted">
      {rating === null ? 'Unstow does not suggest deleting this file.' : ' '}
    </Text>
  );
  return (
    <FileSheet file={file} verdict={verdict} onClose={onClose}>
      <Fact label="Copies" value={copiesText(copies)} />
      {copies?.slice(0, COPIES_SHOWN).map((copy) => (
        <Text key={copy.path} variant="caption" tone="muted">
          {readablePath(copy.path, volumes)}
        </Text>
      ))}
      <ButtonRow>
        <OpenButton name={name} location={path} />
        {kept && (
          <PillButton
            kind="quiet"
            icon="pin-off-outline"
            label={`Stop keeping ${kept.reason}`}
            onPress={closeThen(() => release(kept))}
          />
        )}
        {!kept && (
          <PillButton
            kind="quiet"
            icon="pin-outline"
            label="Keep"
            onPress={closeThen(() => keep({ path, reason: 'file' }))}
          />
        )}
        {!kept && (
          <PillButton
            kind="quiet"
            label="Keep folder"
            onPress={closeThen(() => keep({ path: folderOf(path), reason: 'folder' }))}
          />
        )}
      </ButtonRow>
      {onDelete && (
        <PillButton
          kind="danger"
          icon="trash-can-outline"
          label="Delete"
          onPress={closeThen(() => onDelete(copies?.[0]))}
        />
      )}
    </FileSheet>
  );
}
