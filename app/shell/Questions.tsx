import { createContext, useContext, useState, type ReactNode } from 'react';
import { QuestionSheet, type Question } from '../../components/QuestionSheet';

type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask>(async () => false);

/** Resolves with true only if the owner confirms. */
export const useAsk = () => useContext(AskContext);

type Props = { children: ReactNode };

/** Shows questions one at a time, above whichever screen is open by then. */
export function Questions({ children }: Props) {
  const [queue, setQueue] = useState<{ question: Question; answer(confirmed: boolean): void }[]>(
    [],
  );
  const ask: Ask = (question) =>
    new Promise((answer) => setQueue((waiting) => [...waiting, { question, answer }]));
  const [current] = queue;
  return (
    <AskContext value={ask}>
      {children}
      {current && (
        <QuestionSheet
          key={current.question.title}
          {...current.question}
          onAnswer={(confirmed) => {
            setQueue((waiting) => waiting.filter((asked) => asked !== current));
            current.answer(confirmed);
          }}
        />
      )}
    </AskContext>
  );
}
