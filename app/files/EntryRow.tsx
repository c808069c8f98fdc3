import { FileRow, type FileRowProps } from '../../components/FileRow';
import { agoText } from '../../domain/dates';
import type { FileEntry } from '../../domain/file';
import { folderOf } from '../../domain/paths';
import { SAFETY_LABELS } from '../../domain/rating';
import { shortPlace } from '../../domain/volume';
import { SAFETY_TONES } from '../../theme/looks';
import { useServices } from '../hooks/useServices';
import { useVolumes } from '../hooks/useVolumes';
import { FileThumbnail } from './FileThumbnail';

type Props = Pick<FileRowProps, 'share' | 'selection' | 'badges' | 'onPress'> & { file: FileEntry };

const CAUTION = { label: SAFETY_LABELS.caution, tone: SAFETY_TONES.caution };

/** A scanned file in any list. */
export function EntryRow({ file, badges = [], ...row }: Props) {
  const { clock } = useServices().device;
  const volumes = useVolumes();
  return (
    <FileRow
      {...row}
      thumbnail={<FileThumbnail name={file.name} location={file.path} />}
      name={file.name}
      sizeBytes={file.sizeBytes}
      place={shortPlace(folderOf(file.path), volumes)}
      note={agoText(file.modifiedAt, clock.now())}
      badges={file.caution ? [CAUTION, ...badges] : badges}
    />
  );
}
