import { themedStyles } from '../theme/themedStyles';
import { Caption, type CaptionProps } from './Caption';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = CaptionProps & { size?: string; onPress(): void };

/** Leads somewhere. It brings its own padding, so it goes in a bare card. */
export function LinkRow({ size, onPress, ...caption }: Props) {
  const styles = useStyles();
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      <Row spread wrap style={styles.words}>
        <Caption {...caption} />
        {size ? (
          <Text variant="label" tone="orange">
            {size}
          </Text>
        ) : null}
      </Row>
      <Icon name="chevron-right" tone="muted" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  words: { flex: 1 },
}));
