import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { RowSelection } from '../../../components/FileRow';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { Tick } from '../../../components/Tick';
import type { GroupedPhoto } from '../../../domain/photos';
import { sizeText } from '../../../domain/wording';
import { themedStyles } from '../../../theme/themedStyles';
import { FileThumbnail } from '../../files/FileThumbnail';

type Props = { photo: GroupedPhoto; selection: RowSelection; onPress(): void };

const SPARED_LABELS = {
  sharpest: 'Sharpest',
  original: 'Original',
  kept: 'Kept',
  moreSecure: 'Safer here',
};

export function PhotoTile({ photo: { name, path, sizeBytes, spared }, selection, onPress }: Props) {
  const styles = useStyles();
  const label = spared && SPARED_LABELS[spared];
  const size = sizeText(sizeBytes);
  return (
    <Card bare style={[styles.tile, selection.selected && styles.selected]}>
      <Tappable aria-label={label ? `${name}, ${label}` : name} onPress={() => onPress()}>
        <FileThumbnail name={name} location={path} style={styles.picture} />
        {label && (
          <View style={styles.corner}>
            <Badge label={label} tone={spared === 'sharpest' ? 'green' : 'blue'} />
          </View>
        )}
      </Tappable>
      <Tappable
        role="checkbox"
        aria-label={`Select ${name}, ${size}`}
        aria-checked={selection.selected}
        onPress={selection.onToggle}
        style={styles.choice}
      >
        <Text variant="tag" tone="orange">
          {size}
        </Text>
        <Tick checked={selection.selected} />
      </Tappable>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, radius, space }) => ({
  tile: { borderRadius: radius.tile + 2, borderWidth: 2, borderColor: colours.card },
  selected: { borderColor: colours.blue },
  picture: { aspectRatio: 1 },
  corner: {
    position: 'absolute',
    top: space.xxs,
    left: space.xxs,
    borderRadius: radius.tile,
    backgroundColor: colours.card,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
}));
