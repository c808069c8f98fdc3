import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TitleBar } from '../../components/TitleBar';
import { themedStyles } from '../../theme/themedStyles';
import { Snackbars } from './Snackbars';

type Props = {
  title: string;
  subtitle?: string;
  /** One of the four tabs: it has no way back, and the tab bar lies below it. */
  tab?: boolean;
  actions?: ReactNode;
  /** Stays under the title while the body scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** A `CardList` or a `ScrollPage`. */
  children: ReactNode;
};

export function Screen({ title, subtitle, tab, actions, pinned, footer, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const focused = useIsFocused();
  return (
    <SafeAreaView edges={tab ? ['top', 'left', 'right'] : undefined} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <TitleBar
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={tab ? undefined : navigation.goBack}
        />
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        <View style={styles.body}>
          {children}
          {focused && <Snackbars />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colours, space }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  body: { flex: 1 },
  pinned: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colours.track,
  },
}));
