import { Notice } from '../../../components/Notice';
import type { Services } from '../../../services';
import { useAppSelector } from '../../../store';
import { AnalysisProgressCard, useIsAnalysing } from '../../analysis/AnalysisProgressCard';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

async function whatIsUnchecked({ analysis, scan }: Services) {
  if (!(await scan.last()) || (await analysis.status('photos')).finished) return null;
  return (await analysis.status('duplicates')).finished
    ? 'similar photos'
    : 'duplicates and similar photos';
}

/** The analysis while it runs, or the way to resume one that was cut short. */
export function AnalysisStatus() {
  const { analysis } = useServices();
  const analysing = useIsAnalysing();
  const scanning = useAppSelector(({ activity }) => activity.scan.status === 'running');
  const { data: unchecked } = useLiveQuery(whatIsUnchecked, null, ['files', 'analysis']);

  if (analysing) return <AnalysisProgressCard />;
  if (scanning || !unchecked) return null;
  return (
    <Notice
      text={`The check for ${unchecked} has not finished.`}
      action={{ label: 'Resume', onPress: () => analysis.run() }}
    />
  );
}
