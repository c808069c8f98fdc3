import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

type Props = { children: ReactNode };

/** Buttons that share a line, and stack when they no longer fit on one. */
export function ButtonRow({ children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
