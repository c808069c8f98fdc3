import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { MAX_TITLE_FONT_SCALE } from '../theme/type';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

type Props = { title: string; subtitle?: string; onBack?: () => void; actions?: ReactNode };

export function TitleBar({ title, subtitle, onBack, actions }: Props) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.bar}>
      {onBack && <IconButton tile icon="chevron-left" label="Back" onPress={onBack} />}
      <View testID="title-bar-text" style={styles.titles}>
        <Text
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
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
