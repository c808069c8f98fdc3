import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizeText } from '../domain/wording';
import { themedStyles } from '../theme/themedStyles';
import type { Tone } from '../theme/tokens';
import { Badge } from './Badge';
import { Card } from './Card';
import { Meter } from './Meter';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { Tick } from './Tick';

export interface RowSelection {
  selected: boolean;
  onToggle(): void;
  /** Selects every row from the last one that was ticked to this one. */
  onExtend?(): void;
}

export type FileRowProps = {
  thumbnail: ReactNode;
  name: string;
  sizeBytes: number;
  /** Gives way when the line is short. */
  place: string;
  /** An age, or the days left. */
  note: string;
  badges?: { label: string; tone: Tone }[];
  /** Its size beside the largest in the list, from 0 to 1. */
  share?: number;
  selection?: RowSelection;
  onPress(): void;
};

const EXTEND = [{ name: 'longpress', label: 'Select up to here' }];

export function FileRow({
  thumbnail,
  name,
  sizeBytes,
  place,
  note,
  badges = [],
  share,
  selection,
  onPress,
}: FileRowProps) {
  const styles = useStyles();
  const size = sizeText(sizeBytes);
  return (
    <Card bare style={[styles.card, selection?.selected && styles.selected]}>
      <Tappable
        aria-label={[name, size, ...badges.map(({ label }) => label), place, note].join(', ')}
        onPress={() => onPress()}
        onLongPress={selection?.onExtend}
        accessibilityActions={selection?.onExtend && EXTEND}
        onAccessibilityAction={selection?.onExtend}
        style={[styles.main, !selection && styles.alone]}
      >
        {thumbnail}
        <View style={styles.lines}>
          <Row spread wrap>
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {name}
            </Text>
            <Text variant="label" tone="orange">
              {size}
            </Text>
          </Row>
          <Row wrap gap="xxs">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.place}>
              {place}
            </Text>
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          </Row>
          {share !== undefined && <Meter share={share} />}
        </View>
      </Tappable>
      {selection && (
        <Tappable
          role="checkbox"
          aria-label={`Select ${name}`}
          aria-checked={selection.selected}
          onPress={selection.onToggle}
          onLongPress={selection.onExtend}
          style={styles.tick}
        >
          <Tick checked={selection.selected} />
        </Tappable>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colours, space }) => ({
  card: { flexDirection: 'row', borderWidth: 1.5, borderColor: colours.card },
  selected: { borderColor: colours.blue },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
  },
  alone: { paddingRight: space.md },
  lines: { flex: 1, gap: space.xxs },
  // At large font scales, the siblings wrap before these shrink below `flexBasis`.
  name: { flexGrow: 1, flexBasis: '50%' },
  place: { flexGrow: 1, flexBasis: '25%' },
  tick: { alignItems: 'center' },
}));
