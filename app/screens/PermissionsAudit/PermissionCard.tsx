import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { DeclaredPermission } from '../../../domain/permissions';
import { themedStyles } from '../../../theme/themedStyles';

type Props = { permission: DeclaredPermission; granted: boolean; onOpenSettings(): void };

export function PermissionCard({ permission: { title, purpose }, granted, onOpenSettings }: Props) {
  const styles = useStyles();
  const status = granted ? 'Granted' : 'Denied';
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${title}, ${status}. ${purpose}`}
        style={styles.words}
      >
        <Row wrap>
          <Text variant="label">{title}</Text>
          <Badge label={status} tone={granted ? 'green' : 'muted'} />
        </Row>
        <Text variant="caption" tone="muted">
          {purpose}
        </Text>
      </View>
      <IconButton
        tile
        icon="cog-outline"
        label={`Open settings for ${title}`}
        onPress={onOpenSettings}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xxs },
}));
