import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { Rise } from '../../../components/Rise';
import { ScrollPage } from '../../../components/ScrollPage';
import { Text } from '../../../components/Text';
import { countText } from '../../../domain/wording';
import { useGrants } from '../../hooks/useGrants';
import { useLastScan } from '../../hooks/useLastScan';
import { useVolumes } from '../../hooks/useVolumes';
import { AccessNeeded } from '../../shell/AccessNeeded';
import { AccessNotice } from '../../shell/AccessNotice';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { AnalysisStatus } from '../Recommendations/AnalysisStatus';
import { TopRecommendations } from '../Recommendations/TopRecommendations';
import { ScannedAgo } from './ScannedAgo';
import { Shortcuts } from './Shortcuts';
import { StorageCard } from './StorageCard';

export function DashboardScreen() {
  const { grants } = useGrants();
  const lastScan = useLastScan();
  const volumes = useVolumes();
  const [chosenRoot, setChosenRoot] = useState<string>();
  const volume = volumes.find(({ root }) => root === chosenRoot) ?? volumes[0];
  const scan = lastScan.data;

  function body() {
    if (grants?.storage === 'none')
      return (
        <Card>
          <AccessNeeded />
        </Card>
      );
    if (!grants || !volume || scan === undefined) return <Pending query={lastScan} />;
    return (
      <>
        <AccessNotice mediaOnly="Documents and downloads are hidden, because Unstow can see only photos, videos and audio." />
        {volumes.length > 1 && (
          <Choices
            layout="fill"
            label="Storage"
            choices={volumes.map(({ root, label }) => ({ value: root, label }))}
            value={volume.root}
            onChange={setChosenRoot}
          />
        )}
        <Rise>
          <StorageCard volume={volume} scanned={scan !== null} hasUsageAccess={grants.usage} />
        </Rise>
        <Rise order={1}>
          <Shortcuts />
        </Rise>
        <AnalysisStatus />
        {scan && <TopRecommendations />}
        {scan && (
          <Text variant="caption" tone="muted" centred>
            {`${countText(scan.fileCount, 'file')} scanned`}
            {scan.skipped > 0 &&
              ` · ${countText(scan.skipped, 'unreadable folder or file', 'unreadable folders or files')} skipped`}
          </Text>
        )}
      </>
    );
  }

  return (
    <Screen
      tab
      title="Unstow"
      actions={scan && <ScannedAgo date={scan.finishedAt ?? scan.startedAt} />}
    >
      <ScrollPage>{body()}</ScrollPage>
    </Screen>
  );
}
