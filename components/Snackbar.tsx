import { View } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { themedStyles } from '../theme/themedStyles';
import { DARK } from '../theme/tokens';
import { Meter } from './Meter';
import type { Action } from './PillButton';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = { title: string; detail?: string; progress?: number; actions?: Action[] };

export function Snackbar({ title, detail, progress, actions = [] }: Props) {
  const styles = useStyles();
  return (
    <ThemeProvider theme={DARK}>
      <Row role="status" wrap gap="md" style={styles.bar}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
          {progress !== undefined && <Meter share={progress} />}
        </View>
        <Row gap="md">
          {actions.map((action) => (
            <TextButton key={action.label} {...action} />
          ))}
        </Row>
      </Row>
    </ThemeProvider>
  );
}

const useStyles = themedStyles(({ colours, radius, space, shadow }) => ({
  bar: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    backgroundColor: colours.snackbar,
    boxShadow: shadow,
  },
  words: { flexGrow: 1, flexBasis: 150, gap: 2, paddingVertical: space.sm },
}));
