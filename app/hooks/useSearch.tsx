import { useState } from 'react';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { useBackToCancel } from './useBackToCancel';

/** Longer than any file name. */
const MAX_SEARCH_LENGTH = 255;

/** A title-bar button, and the field that it opens. */
export function useSearch(initial?: string) {
  const [typed, setTyped] = useState(initial ?? null);
  const open = typed !== null;
  const close = () => setTyped(null);
  useBackToCancel(open, close);
  return {
    text: typed?.trim() || undefined,
    close,
    button: open ? (
      <IconButton icon="close" label="Close search" onPress={close} />
    ) : (
      <IconButton icon="magnify" label="Search" onPress={() => setTyped('')} />
    ),
    field: open && (
      <Field
        autoFocus
        labelInside
        label="Search names and folders"
        inputMode="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
    ),
  };
}
