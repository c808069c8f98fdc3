import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { Row } from '../../../components/Row';
import type { GroupedPhoto } from '../../../domain/photos';

type Props = {
  photos: GroupedPhoto[];
  header: ReactNode;
  empty: ReactElement;
  /** Is given the first photo of each group. */
  renderHeading(first: GroupedPhoto): ReactNode;
  renderPhoto(photo: GroupedPhoto): ReactNode;
  onEndReached(): void;
};

interface Line {
  photos: [GroupedPhoto, ...GroupedPhoto[]];
  startsGroup: boolean;
}

const WIDTH_FOR_THREE = 345;

function linesOf(photos: GroupedPhoto[], columns: number) {
  const lines: Line[] = [];
  for (const photo of photos) {
    const last = lines.at(-1);
    const startsGroup = last?.photos[0].group.id !== photo.group.id;
    if (last && !startsGroup && last.photos.length < columns) last.photos.push(photo);
    else lines.push({ photos: [photo], startsGroup });
  }
  return lines;
}

/** The list's rows are lines of tiles, so even a group of thousands draws only what is on screen. */
export function PhotoGrid({ photos, renderHeading, renderPhoto, ...list }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale < WIDTH_FOR_THREE ? 2 : 3;
  return (
    <CardList
      {...list}
      items={linesOf(photos, columns)}
      keyOf={(line) => line.photos[0].path}
      typeOf={({ startsGroup }) => String(startsGroup)}
      renderItem={(line) => (
        <>
          {line.startsGroup && renderHeading(line.photos[0])}
          <Row>
            {range(columns).map((column) => (
              <View key={column} style={styles.cell}>
                {line.photos[column] && renderPhoto(line.photos[column])}
              </View>
            ))}
          </Row>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, alignSelf: 'flex-start' } });
