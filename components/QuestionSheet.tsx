import { useState } from 'react';
import { numberText } from '../domain/wording';
import { ButtonRow } from './ButtonRow';
import { Caption } from './Caption';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextButton } from './TextButton';

export interface Question {
  title: string;
  body: string;
  /** The files that it is about. */
  listed?: { title: string; detail: string }[];
  /** Without one, the sheet only informs. */
  confirmLabel?: string;
}

type Props = Question & { onAnswer(confirmed: boolean): void };

const FIRST_SHOWN = 5;
const MORE_SHOWN = 100;

export function QuestionSheet({ title, body, listed = [], confirmLabel, onAnswer }: Props) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const decline = () => onAnswer(false);
  return (
    <Sheet title={title} onClose={decline}>
      <Text tone="muted">{body}</Text>
      {listed.slice(0, shown).map((line, at) => (
        <Caption key={at} {...line} />
      ))}
      {listed.length > shown && (
        <TextButton
          label={`Show more (${numberText(listed.length - shown)})`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      <ButtonRow>
        <PillButton kind="quiet" label={confirmLabel ? 'Cancel' : 'OK'} onPress={decline} />
        {confirmLabel ? (
          <PillButton kind="danger" label={confirmLabel} onPress={() => onAnswer(true)} />
        ) : null}
      </ButtonRow>
    </Sheet>
  );
}
