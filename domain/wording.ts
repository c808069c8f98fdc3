import prettyBytes from 'pretty-bytes';
import type { Tally } from './file';

export const sizeText = (bytes: number) => prettyBytes(bytes);

export const numberText = (value: number) => value.toLocaleString('en-US');

/** "1 item", "1,200 items". */
export const countText = (count: number, noun: string, plural = `${noun}s`) =>
  `${numberText(count)} ${count === 1 ? noun : plural}`;

/** "2 files · 7.5 GB". */
export const tallyText = ({ count, bytes }: Tally, noun = 'file') =>
  `${countText(count, noun)} · ${sizeText(bytes)}`;
