import { sumBy } from 'es-toolkit';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { Rise } from '../../../components/Rise';
import { ScrollPage } from '../../../components/ScrollPage';
import { countText, sizeText } from '../../../domain/wording';
import { AfterAnalysis } from '../../analysis/AfterAnalysis';
import { useFindLargeFiles } from '../../analysis/useFindLargeFiles';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { AccessNotice } from '../../shell/AccessNotice';
import { Screen } from '../../shell/Screen';
import { CacheRecommendation } from '../Apps/CacheRecommendation';
import { AnalysisStatus } from './AnalysisStatus';
import { RecommendationCard } from './RecommendationCard';
import { useCards } from './useCards';

export function RecommendationsScreen() {
  const { recommendations } = useServices();
  const { attempt } = useMessages();
  const findLargeFiles = useFindLargeFiles();
  const { query, open, dismissedCount } = useCards();
  const safeBytes = sumBy(open, ({ safety, bytes }) => (safety === 'safe' ? bytes : 0));

  return (
    <Screen
      tab
      title="Recommendations"
      subtitle={safeBytes > 0 ? `${sizeText(safeBytes)} is safe to clean` : undefined}
    >
      <ScrollPage>
        {open.length > 0 ? (
          <>
            <AccessNotice mediaOnly="Documents and downloads are not checked without all-files access." />
            <AnalysisStatus />
          </>
        ) : (
          <AfterAnalysis query={query}>
            <Placeholder
              icon="check-circle-outline"
              tone="green"
              title="No files to recommend"
              hint="Copies, old downloads and blurry photos show here when a scan finds them."
              action={findLargeFiles}
            />
          </AfterAnalysis>
        )}
        {open.map((card, order) => (
          <Rise key={card.id} order={order}>
            <RecommendationCard card={card} />
          </Rise>
        ))}
        <CacheRecommendation />
        {dismissedCount > 0 && (
          <Notice
            icon="eye-off-outline"
            text={`${countText(dismissedCount, 'recommendation')} dismissed`}
            action={{
              label: 'Bring back',
              onPress: () => attempt(recommendations.bringBackDismissed),
            }}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
