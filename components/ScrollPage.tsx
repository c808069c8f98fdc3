import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

type Props = { children: ReactNode };

/** The body of a screen that is a few cards, not a long list. */
export function ScrollPage({ children }: Props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().content}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.xxs,
    paddingBottom: space.xl,
  },
}));
