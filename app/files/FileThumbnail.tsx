import { Thumbnail, type ThumbnailProps } from '../../components/Thumbnail';
import { durationText } from '../../domain/dates';
import { kindOf } from '../../domain/fileKind';
import { KIND_LOOKS } from '../../theme/looks';
import { useServices } from '../hooks/useServices';
import { useMediaDetails } from './useMediaDetails';

type Props = Pick<ThumbnailProps, 'whole' | 'style'> & {
  name: string;
  /** Where its bytes are: its path, or its place in a bin. */
  location: string;
};

export function FileThumbnail({ name, location, ...frame }: Props) {
  const { viewer } = useServices().device;
  const kind = kindOf(name);
  const durationMs = useMediaDetails(kind === 'video' ? location : null, name)?.durationMs;
  return (
    <Thumbnail
      {...frame}
      look={KIND_LOOKS[kind]}
      uri={kind === 'photo' || kind === 'video' ? viewer.previewUri(location) : null}
      stamp={durationMs ? durationText(durationMs) : undefined}
    />
  );
}
