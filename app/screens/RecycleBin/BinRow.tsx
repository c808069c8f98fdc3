import { FileRow, type FileRowProps } from '../../../components/FileRow';
import { locationOf, type BinItem } from '../../../domain/bin/items';
import { folderOf, nameOf, relativeTo } from '../../../domain/paths';
import { shortPlace } from '../../../domain/volume';
import { FileThumbnail } from '../../files/FileThumbnail';
import { useVolumes } from '../../hooks/useVolumes';
import { stayText } from './stayText';

type Props = Pick<FileRowProps, 'selection' | 'onPress'> & { item: BinItem };

function badgesOf({ available, batch }: BinItem): FileRowProps['badges'] {
  if (!available) return [{ label: 'Unavailable', tone: 'amber' }];
  return batch === null ? [{ label: 'Held by Android', tone: 'teal' }] : [];
}

export function BinRow({ item, ...row }: Props) {
  const volumes = useVolumes();
  const name = nameOf(item.originalPath);
  const folder = folderOf(item.originalPath);
  return (
    <FileRow
      {...row}
      thumbnail={<FileThumbnail name={name} location={locationOf(item)} />}
      name={name}
      sizeBytes={item.sizeBytes}
      place={item.available ? shortPlace(folder, volumes) : relativeTo(folder, item.volume)}
      note={stayText(item)}
      badges={badgesOf(item)}
    />
  );
}
