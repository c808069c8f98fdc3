import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { Placeholder } from '../../components/Placeholder';
import { explain } from '../../domain/problem';
import { Themed } from './Themed';

export const Crash = ({ error, resetErrorBoundary }: FallbackProps) => (
  <Themed choice="system">
    <ScrollView contentContainerStyle={styles.centred}>
      <Placeholder
        icon="alert-circle-outline"
        tone="red"
        title="Unstow had to stop"
        hint={explain(error, 'Your files and the bin are untouched.')}
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </ScrollView>
  </Themed>
);

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
