import { Icon } from './Icon';

type Props = { checked: boolean };

export const Tick = ({ checked }: Props) => (
  <Icon
    name={checked ? 'check-circle' : 'checkbox-blank-circle-outline'}
    tone={checked ? 'blue' : 'grey'}
  />
);
