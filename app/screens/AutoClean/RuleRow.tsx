import { Caption, type CaptionProps } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Tick } from '../../../components/Tick';
import { useTheme } from 'styled-components/native';

type Props = CaptionProps & {
  checked: boolean;
  /** Without it the rule is locked. It is not dimmed, since it still applies. */
  onChange?(checked: boolean): void;
};

export function RuleRow({ checked, onChange, ...caption }: Props) {
  const { touch } = useTheme();
  return onChange ? (
    <Tappable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Row gap="sm">
        <Tick checked={checked} />
        <Caption {...caption} />
      </Row>
    </Tappable>
  ) : (
    <Row
      accessible
      aria-disabled
      role="checkbox"
      aria-checked={checked}
      gap="sm"
      style={{ minHeight: touch }}
    >
      <Icon name="lock-check" tone="blue" />
      <Caption {...caption} />
    </Row>
  );
}
