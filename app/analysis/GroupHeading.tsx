import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { sizeText } from '../../domain/wording';
import { themedStyles } from '../../theme/themedStyles';

type Props = { title: string; spareBytes: number; action: ComponentProps<typeof TextButton> };

export function GroupHeading({ title, spareBytes, action }: Props) {
  const styles = useStyles();
  return (
    <Row spread wrap style={styles.line}>
      <View accessible role="heading" style={styles.words}>
        <Text variant="subheading">{title}</Text>
        <Text variant="tag" tone="orange">{`${sizeText(spareBytes)} reclaimable`}</Text>
      </View>
      <TextButton {...action} />
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  line: { paddingTop: space.xs },
  words: { maxWidth: '100%' },
}));
