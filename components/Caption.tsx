import { StyleSheet, View } from 'react-native';
import type { Look } from '../theme/looks';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export type CaptionProps = {
  look?: Look & { size?: number };
  title: string;
  detail?: string;
  gap?: 'xs' | 'sm';
};

/** An icon tile, a title and a line of detail: the left side of most rows. */
export const Caption = ({ look, title, detail, gap = 'sm' }: CaptionProps) => (
  <Row gap={gap} style={styles.row}>
    {look && <IconTile {...look} />}
    <View style={styles.text}>
      <Text variant="label">{title}</Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  </Row>
);

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  // No `flexGrow`: Yoga would give `row` the whole line of a wrapping parent.
  text: { flexShrink: 1 },
});
