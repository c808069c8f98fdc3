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
  <Row gap={gap} style={styles.wide}>
    {look && <IconTile {...look} />}
    <View style={styles.wide}>
      <Text variant="label">{title}</Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  </Row>
);

const styles = StyleSheet.create({ wide: { flexGrow: 1, flexShrink: 1 } });
