import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card as Surface } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { SafetyBadge } from '../../../components/SafetyBadge';
import { Text } from '../../../components/Text';
import type { Card } from '../../../domain/cards';
import { SAFETY_LABELS } from '../../../domain/rating';
import { countText, sizeText } from '../../../domain/wording';
import { themedStyles } from '../../../theme/themedStyles';
import { useBinActions } from '../../hooks/useBinActions';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { CARD_LOOKS, explanationOf } from './cardLooks';

type Props = { card: Card };

export function RecommendationCard({ card }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { recommendations } = useServices();
  const { deleteFiles } = useBinActions();
  const { attempt, say } = useMessages();
  const { id, kind, safety, count, bytes } = card;
  const { title, look } = CARD_LOOKS[kind];

  async function deleteCardFiles() {
    const files = await recommendations.files(id);
    // Files qualify as they age, so `files` can have more than the rendered `count`.
    if (files.length > count) navigation.navigate('Review', { id });
    else await deleteFiles(files);
  }

  const dismiss = () =>
    attempt(async () => {
      await recommendations.dismiss(id);
      say({ title: 'Dismissed', detail: 'The Recommendations tab can bring it back.' });
    });

  return (
    <Surface role="group" aria-label={`${title}, ${SAFETY_LABELS[safety]}`}>
      <Row gap="sm">
        <IconTile {...look} />
        <View style={styles.lines}>
          <Row spread wrap>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            <Text variant="label" tone="orange">
              {sizeText(bytes)}
            </Text>
          </Row>
          <Row wrap>
            <SafetyBadge safety={safety} />
            <Text variant="caption" tone="muted">
              {countText(count, 'file')}
            </Text>
          </Row>
        </View>
      </Row>
      <Text tone="muted">{explanationOf(card)}</Text>
      <ButtonRow>
        <PillButton kind="quiet" label="Dismiss" onPress={dismiss} />
        <PillButton
          kind="quiet"
          label="Review"
          onPress={() => navigation.navigate('Review', { id })}
        />
        {safety === 'safe' && (
          <PillButton waits label="Clean now" onPress={() => attempt(deleteCardFiles)} />
        )}
      </ButtonRow>
    </Surface>
  );
}

const useStyles = themedStyles(({ space }) => ({ lines: { flex: 1, gap: space.xxs } }));
