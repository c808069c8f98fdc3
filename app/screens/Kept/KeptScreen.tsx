import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { IconButton } from '../../../components/IconButton';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { kindOf } from '../../../domain/fileKind';
import { folderOf, nameOf } from '../../../domain/paths';
import { readablePath } from '../../../domain/volume';
import { countText } from '../../../domain/wording';
import { FOLDER_LOOK, KIND_LOOKS } from '../../../theme/looks';
import { useKeep } from '../../files/useKeep';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useVolumes } from '../../hooks/useVolumes';
import type { ScreenProps } from '../../navigation/routes';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';

export function KeptScreen({ navigation }: ScreenProps<'Kept'>) {
  const volumes = useVolumes();
  const { release } = useKeep();
  const query = useLiveQuery(({ keeps }) => keeps.list(), null, ['keeps']);
  const kept = query.data ?? [];
  return (
    <Screen title="Kept" subtitle={query.data && countText(kept.length, 'item')}>
      <CardList
        items={kept}
        keyOf={({ reason, path }) => reason + path}
        header={
          kept.length > 0 && (
            <Text tone="muted">Large files, recommendations and auto-clean leave these out.</Text>
          )
        }
        renderItem={(keep) => {
          const place = readablePath(keep.path, volumes);
          const name = nameOf(place);
          return (
            <Card>
              <Row>
                <Caption
                  look={keep.reason === 'folder' ? FOLDER_LOOK : KIND_LOOKS[kindOf(name)]}
                  title={name}
                  detail={folderOf(place)}
                />
                <IconButton
                  tile
                  icon="pin-off-outline"
                  label={`Stop keeping ${name}`}
                  onPress={() => release(keep)}
                />
              </Row>
            </Card>
          );
        }}
        empty={
          query.data ? (
            <Placeholder
              icon="pin-outline"
              title="Nothing is kept"
              hint="Open a file and tap Keep, and Unstow will stop suggesting it."
              action={{ label: 'See large files', onPress: () => navigation.popTo('LargeFiles') }}
            />
          ) : (
            <Pending query={query} />
          )
        }
      />
    </Screen>
  );
}
