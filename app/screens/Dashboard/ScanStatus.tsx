import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { countText } from '../../../domain/wording';
import { useAppSelector } from '../../../store';

/** Apart from its card, so that the running count redraws only these lines. */
export function ScanStatus() {
  const scan = useAppSelector(({ activity }) => activity.scan);
  if (scan.status === 'idle') return null;
  if (scan.status === 'failed')
    return <Notice tone="red" icon="alert-circle-outline" text={scan.message} />;
  return (
    <View accessible>
      <Text variant="label" tone="blue">{`Scanning… ${countText(scan.fileCount, 'file')}`}</Text>
      <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
        {scan.currentFolder || 'Starting'}
      </Text>
    </View>
  );
}
