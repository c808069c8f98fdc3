import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/themedStyles';
import { Rise } from './Rise';
import { Text } from './Text';

/** A sheet is a window of its own, above everything. The lock provides true, so that none shows over it. */
export const SheetsHidden = createContext(false);

type Props = {
  title: string;
  /** The content shows the title in its own way. */
  untitled?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** Open while it is rendered. The hardware Back button and a tap outside both close it. */
export function Sheet({ title, untitled, onClose, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (useContext(SheetsHidden)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.outside} />
        <Rise style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {!untitled && (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours, radius, space, touch }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  outside: { flexGrow: 1, minHeight: touch, outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { padding: space.gutter, gap: space.sm },
}));
