import { Notice } from '../../components/Notice';
import { useGrants } from '../hooks/useGrants';

type Props = {
  /** What media-only access means for this screen. Without it, only a lack of all access is shown. */
  mediaOnly?: string;
};

const NO_ACCESS = 'Storage access is off, so nothing here can be opened, deleted or restored.';

export function AccessNotice({ mediaOnly }: Props) {
  const { grants, request } = useGrants();
  const text = { all: undefined, media: mediaOnly, none: NO_ACCESS }[grants?.storage ?? 'all'];
  if (!text) return null;
  return (
    <Notice
      tone="amber"
      icon="folder-lock-outline"
      text={text}
      action={{ label: 'Allow all files', onPress: () => request('requestAllFiles') }}
    />
  );
}
