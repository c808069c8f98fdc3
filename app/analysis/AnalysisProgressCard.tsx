import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { TextButton } from '../../components/TextButton';
import { numberText } from '../../domain/wording';
import type { AnalysisProgress } from '../../services/events';
import { useAppSelector } from '../../store';
import { useServices } from '../hooks/useServices';

const TITLES = { duplicates: 'Looking for duplicates…', photos: 'Comparing photos…' };

function progressText({ step, done, total }: AnalysisProgress) {
  if (total === 0) return 'Starting';
  return step === 'photos' ? `${numberText(done)} of ${numberText(total)}` : `${done}%`;
}

export const useIsAnalysing = () => useAppSelector(({ activity }) => activity.analysis !== null);

export function AnalysisProgressCard() {
  const { analysis } = useServices();
  const progress = useAppSelector(({ activity }) => activity.analysis);
  if (!progress) return null;
  return (
    <Card>
      <Row spread wrap>
        <Caption title={TITLES[progress.step]} detail={progressText(progress)} />
        <TextButton label="Cancel" spoken="Cancel the check" onPress={analysis.cancel} />
      </Row>
      <Meter share={progress.done / progress.total} />
    </Card>
  );
}
