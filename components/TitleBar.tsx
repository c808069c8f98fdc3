import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

type Props = { title: string; subtitle?: string; onBack?: () => void; actions?: ReactNode };

export function TitleBar({ title, subtitle, onBack, actions }: Props) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.bar}>
      {onBack && <IconButton tile icon="chevron-left" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  bar: {
    minHeight: 72,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '50%' },
}));
