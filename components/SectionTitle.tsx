import { themedStyles } from '../theme/themedStyles';
import { Text } from './Text';

type Props = { children: string };

export function SectionTitle({ children }: Props) {
  return (
    <Text role="heading" variant="subheading" style={useStyles().title}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(({ space }) => ({ title: { paddingTop: space.xs } }));
