import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; value: string };

export const Fact = ({ label, value }: Props) => (
  <Row accessible spread wrap gap="md">
    <Text tone="muted">{label}</Text>
    <Text>{value}</Text>
  </Row>
);
