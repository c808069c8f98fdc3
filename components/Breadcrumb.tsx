import { Fragment, useRef } from 'react';
import { ScrollView } from 'react-native';
import { trailTo, type FolderNode } from '../domain/folderTree';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = {
  folder: FolderNode;
  /** Names the part of the folder that is shown, when it is not all of it. */
  part?: string;
  onOpen(folder: FolderNode): void;
};

export function Breadcrumb({ folder, part, onOpen }: Props) {
  const styles = useStyles();
  const line = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={line}
      horizontal
      role="navigation"
      aria-label="Folder path"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => line.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.line}
    >
      {trailTo(folder)
        .slice(0, part ? undefined : -1)
        .map((above) => (
          <Fragment key={above.path}>
            <TextButton label={above.name} onPress={() => onOpen(above)} />
            <Icon name="chevron-right" tone="muted" size={18} />
          </Fragment>
        ))}
      <Text variant="label" aria-live="polite">
        {part ?? folder.name}
      </Text>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space, touch }) => ({
  line: { minHeight: touch, alignItems: 'center', gap: space.xxs },
}));
