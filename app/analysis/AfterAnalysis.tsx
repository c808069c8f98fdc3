import type { ReactNode } from 'react';
import { Placeholder } from '../../components/Placeholder';
import { Spinner } from '../../components/Spinner';
import { useAppSelector } from '../../store';
import type { LiveQuery } from '../hooks/useLiveQuery';
import { useServices } from '../hooks/useServices';
import { AfterScan } from '../shell/AfterScan';
import { Pending } from '../shell/Pending';
import { AnalysisProgressCard, useIsAnalysing } from './AnalysisProgressCard';

type Props = {
  /** Its data is null until the analysis has finished. */
  query: LiveQuery<unknown>;
  children?: ReactNode;
};

function NotCheckedYet() {
  const { analysis } = useServices();
  const analysing = useIsAnalysing();
  const scanning = useAppSelector(({ activity }) => activity.scan.status === 'running');
  if (analysing) return <AnalysisProgressCard />;
  if (scanning) return <Spinner label="Scanning your storage…" />;
  return (
    <Placeholder
      icon="file-compare"
      title="Not checked yet"
      hint="The check reads your files on this phone, and goes on from where it stopped."
      action={{ label: 'Check now', onPress: () => analysis.run() }}
    />
  );
}

/** Wraps an empty state, so that "nothing found" is only said once the analysis has looked. */
export const AfterAnalysis = ({ query, children }: Props) =>
  query.data === undefined ? (
    <Pending query={query} />
  ) : (
    <AfterScan>{query.data === null ? <NotCheckedYet /> : children}</AfterScan>
  );
