import { View } from 'react-native';
import { Placeholder } from '../../components/Placeholder';
import { TextButton } from '../../components/TextButton';
import { useGrants } from '../hooks/useGrants';

export const MEDIA_ONLY_LABEL = 'Allow only photos, videos and audio';

export function AccessNeeded() {
  const { request } = useGrants();
  return (
    <View>
      <Placeholder
        icon="folder-lock-outline"
        tone="amber"
        title="Storage access needed"
        hint="Unstow cannot see what fills your phone until you allow it. Nothing leaves the phone."
        action={{ label: 'Grant', onPress: () => request('requestAllFiles') }}
      />
      <TextButton label={MEDIA_ONLY_LABEL} onPress={() => request('requestMedia')} />
    </View>
  );
}
