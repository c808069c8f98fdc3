import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Look } from '../theme/looks';
import { themedStyles } from '../theme/themedStyles';
import { DARK, tint } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export type ThumbnailProps = {
  /** Shows until the picture does, and stays if there is none. */
  look: Look;
  uri?: string | null;
  /** A video's length, in the corner. */
  stamp?: string;
  /** A large preview, which crops nothing. */
  whole?: boolean;
  /** It is 56 dp square unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
};

export function Thumbnail({ look, uri, stamp, whole, style }: ThumbnailProps) {
  const styles = useStyles();
  const backgroundColor = tint(useTheme().colours[look.tone]);
  return (
    <View aria-hidden style={[styles.box, { backgroundColor }, style ?? styles.square]}>
      <Icon name={look.icon} tone={look.tone} size={whole ? 56 : 24} />
      {uri ? (
        <Image
          source={uri}
          accessibilityLabel=""
          // A disk cache would fill the storage that the owner is trying to empty.
          cachePolicy="memory"
          recyclingKey={uri}
          contentFit={whole ? 'contain' : 'cover'}
          autoplay={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {stamp ? (
        <Text variant="tag" allowFontScaling={false} style={styles.stamp}>
          {stamp}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  box: {
    borderRadius: radius.tile,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: 56, height: 56 },
  stamp: {
    position: 'absolute',
    right: space.xxs,
    bottom: space.xxs,
    paddingHorizontal: space.xxs,
    borderRadius: radius.tile,
    fontSize: 10,
    lineHeight: 14,
    color: DARK.colours.text,
    backgroundColor: DARK.colours.scrim,
  },
}));
