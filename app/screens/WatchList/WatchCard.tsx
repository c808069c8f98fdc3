import { Badge } from '../../../components/Badge';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Meter } from '../../../components/Meter';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { agoText } from '../../../domain/dates';
import { nameOf } from '../../../domain/paths';
import { readablePath } from '../../../domain/volume';
import type { WatchFolder } from '../../../domain/watch';
import { sizeText } from '../../../domain/wording';
import { themedStyles } from '../../../theme/themedStyles';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useVolumes } from '../../hooks/useVolumes';
import { useAsk } from '../../shell/Questions';

type Props = { folder: WatchFolder; now: number; onEdit(): void };

const BADGES = {
  ok: { label: 'OK', tone: 'green' },
  over: { label: 'Over limit', tone: 'red' },
} as const;

export function WatchCard({ folder, now, onEdit }: Props) {
  const styles = useStyles();
  const { watch } = useServices();
  const { attempt } = useMessages();
  const ask = useAsk();
  const place = readablePath(folder.path, useVolumes());
  const name = nameOf(place);
  const badge = BADGES[folder.state];

  async function remove() {
    const question = {
      title: `Stop watching ${name}?`,
      body: 'The folder and its files stay as they are.',
      confirmLabel: 'Stop watching',
    };
    if (await ask(question)) await watch.remove(folder.path);
  }

  return (
    <Card style={styles.card}>
      <Caption
        look={{ icon: 'folder-eye-outline', tone: badge.tone }}
        title={name}
        detail={place}
      />
      <Row accessible spread wrap>
        <Text tone="muted">
          <Text variant="label" tone="orange">
            {sizeText(folder.lastBytes)}
          </Text>{' '}
          · limit {sizeText(folder.limitBytes)}
        </Text>
        <Badge {...badge} />
      </Row>
      <Meter share={folder.lastBytes / folder.limitBytes} tone={badge.tone} />
      {!folder.readable && (
        <Notice
          tone="amber"
          text="This folder cannot be read now. These are its last known size and state."
        />
      )}
      <Row spread wrap style={styles.foot}>
        <Text variant="caption" tone="muted">
          Measured {agoText(Math.min(folder.measuredAt, now), now)}
        </Text>
        <Row gap="sm">
          <TextButton label="Edit" spoken={`Edit ${name}`} onPress={onEdit} />
          <TextButton
            label="Remove"
            spoken={`Remove ${name} from the list`}
            onPress={() => attempt(remove)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  // The buttons bring their own height.
  card: { paddingBottom: space.xxs },
  foot: { marginTop: -space.xs },
}));
