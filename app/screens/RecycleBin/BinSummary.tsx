import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Text } from '../../../components/Text';
import { sizeText } from '../../../domain/wording';

type Props = { bytes: number; onEmpty(): Promise<unknown> };

export const BinSummary = ({ bytes, onEmpty }: Props) => (
  <Card>
    <Text variant="heading">{`${sizeText(bytes)} in the bin`}</Text>
    <Text tone="muted">
      These files still take up space until they expire or you empty the bin. They stay on the phone
      even if you uninstall Unstow, so empty it first.
    </Text>
    <PillButton waits kind="quietDanger" label="Empty bin" onPress={onEmpty} />
  </Card>
);
