import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { DeleteSelected } from './DeleteSelected';
import type { FileList } from './useFileList';

type Props = { list: FileList; /** Takes the place of the hint about ranges. */ note?: ReactNode };

export const SelectionFooter = ({ list: { selection, deleteSelected }, note }: Props) => (
  <>
    {note}
    {!note && selection.tally.count === 1 && (
      <Text variant="caption" tone="muted" centred>
        Hold another row to select all between.
      </Text>
    )}
    <Row>
      <IconButton tile icon="close" label="Clear selection" onPress={selection.clear} />
      <View style={{ flex: 1 }}>
        <DeleteSelected tally={selection.tally} onDelete={deleteSelected} />
      </View>
    </Row>
  </>
);
