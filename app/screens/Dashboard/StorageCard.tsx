import { View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Text } from '../../../components/Text';
import type { Volume } from '../../../domain/volume';
import { sizeText } from '../../../domain/wording';
import { useAppSelector } from '../../../store';
import { themedStyles } from '../../../theme/themedStyles';
import { useServices } from '../../hooks/useServices';
import { useVolumes } from '../../hooks/useVolumes';
import { Pending } from '../../shell/Pending';
import { HealthRing } from './HealthRing';
import { ScanStatus } from './ScanStatus';
import { UsageBreakdown } from './UsageBreakdown';
import { useStorage } from './useStorage';

type Props = { volume: Volume; scanned: boolean; hasUsageAccess: boolean };

export function StorageCard({ volume, scanned, hasUsageAccess }: Props) {
  const styles = useStyles();
  const { checkup, scan } = useServices();
  const volumes = useVolumes();
  const scanning = useAppSelector(({ activity }) => activity.scan.status === 'running');
  const { query, storage } = useStorage(volume, hasUsageAccess);
  if (!storage) return <Pending query={query} />;
  return (
    <Card style={scanned && styles.tight}>
      <View style={styles.hero}>
        <HealthRing score={storage.score} />
        <View style={styles.figures}>
          <View>
            <Text variant="heading">{`${sizeText(storage.freeBytes)} free`}</Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${sizeText(storage.usedBytes)} used of ${sizeText(storage.totalBytes)}`}</Text>
          </View>
          {scanning ? (
            <PillButton kind="quiet" label="Cancel" onPress={scan.cancel} />
          ) : (
            <PillButton icon="radar" label="Scan" onPress={checkup.run} />
          )}
        </View>
      </View>
      <ScanStatus />
      {scanned && (
        <UsageBreakdown
          shares={storage.shares}
          freeBytes={storage.freeBytes}
          volume={volumes.length > 1 ? volume.root : undefined}
        />
      )}
      {!scanned && !scanning && (
        <Caption
          title="Run your first scan"
          detail="See what fills your phone. A scan only reads, and nothing leaves the phone."
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  tight: { paddingBottom: space.xxs },
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  figures: { flexGrow: 1, maxWidth: '100%', gap: space.sm },
}));
