import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { appDataBytes, appTotalBytes, type AppUsage } from '../../../domain/apps';
import { agoText } from '../../../domain/dates';
import { sizeText } from '../../../domain/wording';
import { themedStyles } from '../../../theme/themedStyles';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';

type Props = { app: AppUsage; now: number };

const UNKNOWN = 'Unknown';

const sizeOrUnknown = (bytes: number | null) => (bytes === null ? UNKNOWN : sizeText(bytes));

export function AppRow({ app, now }: Props) {
  const styles = useStyles();
  const { viewer } = useServices().device;
  const { attempt } = useMessages();
  const { packageId, label, lastUsedAt } = app;
  const { data: icon } = useLiveQuery(
    async () => ({ packageId, uri: await viewer.appIconUri(packageId) }),
    packageId,
    [],
  );
  const total = sizeText(appTotalBytes(app));
  const lastUse = `Last used: ${lastUsedAt === null ? UNKNOWN : agoText(lastUsedAt, now)}`;
  const sizes = Object.entries({
    Install: app.installBytes,
    Data: appDataBytes(app),
    Cache: app.cacheBytes,
  });

  return (
    <Card bare>
      <Tappable
        aria-label={[
          label,
          total,
          lastUse,
          ...sizes.map(([name, bytes]) => `${name} ${sizeOrUnknown(bytes)}`),
        ].join(', ')}
        accessibilityHint="Opens its app info"
        onPress={() => attempt(() => viewer.openAppInfo(packageId))}
        style={styles.row}
      >
        {/* A recycled row holds the last app's icon until its own arrives. */}
        <Thumbnail
          look={{ icon: 'android', tone: 'blue' }}
          uri={icon?.packageId === packageId ? icon.uri : null}
        />
        <View style={styles.lines}>
          <Row spread wrap>
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {label}
            </Text>
            <Text variant="label" tone="orange">
              {total}
            </Text>
          </Row>
          <Text variant="caption" tone="muted">
            {lastUse}
          </Text>
          <Row wrap gap="sm">
            {sizes.map(([name, bytes]) => (
              <View key={name} style={styles.size}>
                <Text variant="caption" tone="muted">
                  {name}
                </Text>
                <Text variant="tag">{sizeOrUnknown(bytes)}</Text>
              </View>
            ))}
          </Row>
        </View>
      </Tappable>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingRight: space.md,
  },
  lines: { flex: 1 },
  name: { flexGrow: 1, flexBasis: 100 },
  size: { minWidth: '27%', paddingTop: space.xs },
}));
