import { useState } from 'react';
import { View } from 'react-native';
import { Breadcrumb } from '../../../components/Breadcrumb';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { LinkRow } from '../../../components/LinkRow';
import { Placeholder } from '../../../components/Placeholder';
import { SectionTitle } from '../../../components/SectionTitle';
import { countText, sizeText, tallyText } from '../../../domain/wording';
import { useLastScan } from '../../hooks/useLastScan';
import { useServices } from '../../hooks/useServices';
import { AfterScan } from '../../shell/AfterScan';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { lookOf, titleOf } from './looks';
import { TileMap } from './TileMap';
import { useDrill } from './useDrill';

export function TreemapScreen() {
  const { checkup } = useServices();
  const { query, folder, skipped, parts, open, openFolder } = useDrill();
  // Until the first scan ends only its large files are listed, and their map would mislead.
  const scanned = Boolean(useLastScan().data);
  const shown = scanned && folder?.count ? folder : undefined;
  const [width, setWidth] = useState(0);

  const nothing = (
    <AfterScan>
      <Placeholder
        icon="view-dashboard-outline"
        title="No files to map"
        hint="The last scan found no files."
        action={{ label: 'Scan again', onPress: checkup.run }}
      />
    </AfterScan>
  );

  return (
    <Screen
      title="Treemap"
      subtitle={shown && tallyText(shown)}
      pinned={
        shown && (
          <Breadcrumb
            folder={shown}
            part={skipped > 0 ? 'Smaller' : undefined}
            onOpen={openFolder}
          />
        )
      }
    >
      <CardList
        // Each level starts at its top, where the map is.
        key={`${skipped}${folder?.path}`}
        items={shown ? parts : []}
        keyOf={(part) => part.folder.path}
        renderItem={(part, rank) => (
          <Card bare>
            <LinkRow
              look={lookOf(part, rank)}
              title={titleOf(part)}
              detail={countText(part.count, 'file')}
              size={sizeText(part.bytes)}
              onPress={() => open(part)}
            />
          </Card>
        )}
        header={
          shown && (
            <>
              <View onLayout={({ nativeEvent: { layout } }) => setWidth(Math.floor(layout.width))}>
                <TileMap parts={parts} width={width} onOpen={open} />
              </View>
              <SectionTitle>Largest first</SectionTitle>
            </>
          )
        }
        empty={folder ? nothing : <Pending query={query} />}
      />
    </Screen>
  );
}
