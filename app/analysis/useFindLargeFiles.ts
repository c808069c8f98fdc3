import { useNavigation } from '@react-navigation/native';
import type { Action } from '../../components/PillButton';

/** What to offer when the analysis has found nothing. */
export function useFindLargeFiles(): Action {
  const navigation = useNavigation();
  return { label: 'Find large files', onPress: () => navigation.navigate('LargeFiles') };
}
