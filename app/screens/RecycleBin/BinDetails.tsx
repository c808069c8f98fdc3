import { Fact } from '../../../components/Fact';
import { Notice } from '../../../components/Notice';
import { locationOf, type BinItem } from '../../../domain/bin/items';
import { dateTimeText } from '../../../domain/dates';
import { nameOf } from '../../../domain/paths';
import { FileSheet } from '../../files/FileSheet';
import { OpenButton } from '../../files/OpenButton';
import { BinButtons } from './BinButtons';
import { stayText } from './stayText';

type Props = { item: BinItem; onClose(): void };

export function BinDetails({ item, onClose }: Props) {
  const location = locationOf(item);
  return (
    <FileSheet file={{ ...item, path: item.originalPath }} location={location} onClose={onClose}>
      <Fact label="Deleted" value={dateTimeText(item.deletedAt)} />
      <Fact label={item.batch === null ? 'Held by Android' : 'In the bin'} value={stayText(item)} />
      {item.available ? (
        <>
          {item.batch !== null && (
            <OpenButton name={nameOf(item.originalPath)} location={location} />
          )}
          <BinButtons
            apply={(act) => {
              onClose();
              return act([item]);
            }}
          />
        </>
      ) : (
        <Notice
          tone="amber"
          icon="sd"
          text="It is safe on an SD card or drive that is not connected. Put that back to restore it."
        />
      )}
    </FileSheet>
  );
}
