import { useState } from 'react';
import { ButtonRow } from '../../../components/ButtonRow';
import { Field } from '../../../components/Field';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { nameOf } from '../../../domain/paths';
import { explain } from '../../../domain/problem';
import { readablePath } from '../../../domain/volume';
import { limitAsTyped, parseLimit, type WatchFolder } from '../../../domain/watch';
import { sizeText } from '../../../domain/wording';
import { useServices } from '../../hooks/useServices';
import { useVolumes } from '../../hooks/useVolumes';

export type LimitTarget = Pick<WatchFolder, 'path' | 'lastBytes'>;

type Props = { target: LimitTarget; limitBytes?: number; onClose(saved: boolean): void };

export function LimitSheet({ target, limitBytes, onClose }: Props) {
  const { watch } = useServices();
  const place = readablePath(target.path, useVolumes());
  const [typed, setTyped] = useState(limitBytes ? limitAsTyped(limitBytes) : '');
  const [error, setError] = useState<string | null>(null);
  const [saving, setSaving] = useState(false);

  async function save() {
    const limit = parseLimit(typed);
    if ('error' in limit) return setError(limit.error);
    if (saving) return;
    setSaving(true);
    await watch.save(target.path, limit.value).then(
      () => onClose(true),
      (cause: unknown) => setError(explain(cause, 'The limit could not be saved. Try again.')),
    );
    setSaving(false);
  }

  return (
    <Sheet title={`Limit for ${nameOf(place)}`} onClose={() => onClose(false)}>
      <Text tone="muted">
        {place} holds {sizeText(target.lastBytes)}, with its subfolders.
      </Text>
      <Field
        autoFocus
        selectTextOnFocus
        label="Limit in MB"
        inputMode="decimal"
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={save}
      />
      <Text variant="caption" tone="muted">
        1 GB is 1000 MB.
      </Text>
      <ButtonRow>
        <PillButton kind="quiet" label="Cancel" onPress={() => onClose(false)} />
        <PillButton label={saving ? 'Saving…' : 'Save'} disabled={saving} onPress={save} />
      </ButtonRow>
    </Sheet>
  );
}
