import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../theme/themedStyles';
import { TYPE } from '../theme/type';
import { Text } from './Text';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Shows the label inside the empty field, as a search field does. */
  labelInside?: boolean;
  error?: string | null;
};

export function Field({ label, labelInside, error, ...input }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.box}>
      {!labelInside && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholder={labelInside ? label : undefined}
        placeholderTextColor={colours.muted}
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        style={[styles.input, Boolean(error) && styles.wrong]}
      />
      {error ? (
        <Text role="alert" aria-live="polite" tone="red">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colours, radius, space, touch }) => ({
  box: { gap: space.xxs },
  input: {
    ...TYPE.lead,
    minHeight: touch,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colours.grey,
    backgroundColor: colours.card,
    color: colours.text,
  },
  wrong: { borderColor: colours.red },
}));
