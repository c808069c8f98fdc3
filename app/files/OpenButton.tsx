import { PillButton } from '../../components/PillButton';
import { mimeTypeOf } from '../../domain/fileKind';
import { explain } from '../../domain/problem';
import { useServices } from '../hooks/useServices';
import { useAsk } from '../shell/Questions';

type Props = { name: string; location: string };

export function OpenButton({ name, location }: Props) {
  const { viewer } = useServices().device;
  const ask = useAsk();
  // The button is on a sheet, which would hide a snackbar.
  const open = () =>
    viewer
      .openFile(location, mimeTypeOf(name))
      .catch((error: unknown) => ask({ title: 'It could not be opened', body: explain(error) }));
  return <PillButton kind="quiet" icon="open-in-new" label="Open" onPress={open} />;
}
