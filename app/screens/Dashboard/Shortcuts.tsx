import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { Tappable } from '../../../components/Tappable';
import { MB } from '../../../domain/units';
import { countText, sizeText } from '../../../domain/wording';
import { useAppSelector } from '../../../store';
import { themedStyles } from '../../../theme/themedStyles';
import { useLiveQuery } from '../../hooks/useLiveQuery';

function foundText(bytes: number | null | undefined) {
  if (bytes === 0) return 'None found';
  return bytes ? sizeText(bytes) : 'Not checked';
}

export function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  const thresholdMB = useAppSelector(({ preferences }) => preferences.largeThresholdMB);
  const { data: large } = useLiveQuery(
    ({ files }) => files.tally({ minBytes: thresholdMB * MB, kept: 'hide' }),
    thresholdMB,
    ['files', 'keeps'],
  );
  const { data: binned } = useLiveQuery(({ bin }) => bin.tally(), null, ['bin']);
  const { data: spare } = useLiveQuery(
    async ({ duplicates, photos }) => ({
      copies: await duplicates.reclaimableBytes(),
      photos: await photos.reclaimableBytes(),
    }),
    null,
    ['files', 'keeps', 'analysis'],
  );

  const tiles = [
    {
      route: 'Duplicates',
      title: 'Duplicates',
      detail: foundText(spare?.copies),
      look: { icon: 'content-copy', tone: 'purple' },
    },
    {
      route: 'SimilarPhotos',
      title: 'Similar photos',
      detail: foundText(spare?.photos),
      look: { icon: 'image-multiple-outline', tone: 'green' },
    },
    {
      route: 'Treemap',
      title: 'Treemap',
      detail: 'By folder',
      look: { icon: 'chart-tree', tone: 'blue' },
    },
    {
      route: 'RecycleBin',
      title: 'Recycle bin',
      detail: binned?.count ? sizeText(binned.bytes) : 'Empty',
      look: { icon: 'delete-restore', tone: 'teal' },
    },
    {
      route: 'Timeline',
      title: 'Timeline',
      detail: 'Growth',
      look: { icon: 'chart-line', tone: 'pink' },
    },
    {
      route: 'WatchList',
      title: 'Watch list',
      detail: 'Folder limits',
      look: { icon: 'folder-eye-outline', tone: 'amber' },
    },
  ] as const;

  return (
    <View style={styles.grid}>
      <Card bare style={styles.wide}>
        <LinkRow
          look={{ icon: 'file-search-outline', tone: 'orange' }}
          title="Large files"
          detail={
            large?.count
              ? `${countText(large.count, 'file')} from ${thresholdMB} MB`
              : `${thresholdMB} MB or more`
          }
          size={large?.count ? sizeText(large.bytes) : undefined}
          onPress={() => navigation.navigate('LargeFiles')}
        />
      </Card>
      {tiles.map(({ route, look, ...caption }) => (
        <Card bare key={route} style={styles.half}>
          <Tappable onPress={() => navigation.navigate(route)} style={styles.tile}>
            <Caption {...caption} look={{ ...look, size: 40 }} gap="xs" />
          </Tappable>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  wide: { width: '100%' },
  half: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
  tile: { padding: space.sm, paddingRight: space.xs },
}));
