import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { dateTimeText, durationText } from '../../domain/dates';
import type { FileStamp } from '../../domain/file';
import { isMedia, KIND_LABELS, kindOf } from '../../domain/fileKind';
import { folderOf, nameOf } from '../../domain/paths';
import { readablePath } from '../../domain/volume';
import { sizeText } from '../../domain/wording';
import { useVolumes } from '../hooks/useVolumes';
import { FileThumbnail } from './FileThumbnail';
import { useMediaDetails } from './useMediaDetails';

type Props = {
  file: FileStamp;
  location?: string;
  /** A line under the name. */
  verdict?: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/** The preview and facts that a file has wherever it lies, in the bin or out of it. */
export function FileSheet({
  file: { path, sizeBytes, modifiedAt },
  location = path,
  verdict,
  onClose,
  children,
}: Props) {
  const volumes = useVolumes();
  const name = nameOf(path);
  const kind = kindOf(name);
  const media = useMediaDetails(isMedia(kind) ? location : null, name);
  const type = [
    KIND_LABELS[kind],
    media?.width && `${media.width} × ${media.height}`,
    media?.durationMs && durationText(media.durationMs),
  ];
  return (
    <Sheet untitled title={name} onClose={onClose}>
      <FileThumbnail
        whole
        name={name}
        location={location}
        style={kind === 'photo' || kind === 'video' ? styles.picture : styles.icon}
      />
      <Row spread wrap>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="heading" tone="orange">
          {sizeText(sizeBytes)}
        </Text>
      </Row>
      {verdict}
      <Fact label="Folder" value={readablePath(folderOf(path), volumes)} />
      <Fact label="Modified" value={dateTimeText(modifiedAt)} />
      <Fact label="Type" value={type.filter(Boolean).join(' · ')} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 16 / 9 }, icon: { height: 112 } });
