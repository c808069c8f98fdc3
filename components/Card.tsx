import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

type Props = ViewProps & {
  /** No padding, for a card that is filled by its own controls. */
  bare?: boolean;
};

export function Card({ bare, style, ...props }: Props) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !bare && styles.padded, style]} />;
}

const useStyles = themedStyles(({ colours, radius, space, shadow }) => ({
  card: { backgroundColor: colours.card, borderRadius: radius.card, boxShadow: shadow },
  padded: { padding: space.md, gap: space.sm },
}));
