import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import type { Share } from '../../../domain/breakdown';
import { CATEGORY_LABELS } from '../../../domain/category';
import { sizeText } from '../../../domain/wording';
import { CATEGORY_TONES } from '../../../theme/looks';
import { themedStyles } from '../../../theme/themedStyles';
import type { Tone } from '../../../theme/tokens';
import { useAsk } from '../../shell/Questions';

type Props = {
  shares: Share[];
  freeBytes: number;
  /** Set when there are several, so that a category's list matches its figure. */
  volume?: string;
};

const LABELS: Record<Share['of'], string> = {
  ...CATEGORY_LABELS,
  apps: 'Apps',
  bin: 'In the bin',
  system: 'System and unreadable',
};
const TONES: Record<Share['of'], Tone> = {
  ...CATEGORY_TONES,
  apps: 'blue',
  bin: 'red',
  system: 'grey',
};

export function UsageBreakdown({ shares, freeBytes, volume }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const ask = useAsk();

  function open({ of, bytes }: Share) {
    if (of === 'apps') return navigation.navigate('Tabs', { screen: 'Apps' });
    if (of === 'bin') return navigation.navigate('RecycleBin');
    if (of !== 'system') return navigation.navigate('Category', { category: of, volume });
    return ask({
      title: LABELS.system,
      body: `${sizeText(bytes)} is in use where no scan may look: Android itself, other users, folders that could not be read and, without usage access, your apps. Unstow cannot clean it.`,
    });
  }

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Used space: ${shares.map(({ of, bytes }) => `${LABELS[of]} ${sizeText(bytes)}`).join(', ')}`}
        style={styles.bar}
      >
        {shares
          .filter(({ bytes }) => bytes > 0)
          .map(({ of, bytes }) => (
            <View
              key={of}
              style={[styles.segment, { flexGrow: bytes, backgroundColor: colours[TONES[of]] }]}
            />
          ))}
        <View style={{ flexGrow: freeBytes, backgroundColor: colours.track }} />
      </View>
      <Row wrap style={styles.legend}>
        {shares.map((share) => (
          <Tappable
            key={share.of}
            aria-label={`${LABELS[share.of]}, ${sizeText(share.bytes)}`}
            onPress={() => open(share)}
            style={styles.entry}
          >
            <Row spread wrap gap="xxs">
              <Row style={styles.name}>
                <View style={[styles.dot, { backgroundColor: colours[TONES[share.of]] }]} />
                <Text variant="caption">{LABELS[share.of]}</Text>
              </Row>
              <Text variant="tag">{sizeText(share.bytes)}</Text>
            </Row>
          </Tappable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    marginVertical: space.xxs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: 2 },
  legend: { columnGap: 0, marginHorizontal: -space.xs },
  entry: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingHorizontal: space.xs },
  name: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
}));
