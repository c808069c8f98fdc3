import type { MemoryFile } from '../../test/standIn/memoryDisk';
import { seededChance, type Chance } from '../chance';
import { landscape, SIDE } from './landscapes';
import { repeated, svgUri } from './svg';

const LOOKS_SHARP_FROM = 60;

/** A chat, as a screenshot of one looks from afar. */
function screenshot({ int, oneIn }: Chance) {
  const hue = int(0, 359);
  const bubbles = repeated(8, (row) => {
    const [width, sent] = [int(60, 130), oneIn(2)];
    return `<rect x="${sent ? 170 - width : 10}" y="${58 + row * 38}" width="${width}" height="28" rx="12" fill="${sent ? `hsl(${hue} 70% 62%)` : '#FFF'}"/>`;
  });
  const page = `<rect width="180" height="400" fill="hsl(${hue} 35% 92%)"/><rect width="180" height="46" fill="hsl(${hue} 60% 40%)"/>`;
  return svgUri(180, 400, page + bubbles);
}

/** Draws a stand-in photo or video frame. Shots of one scene differ a little in framing. */
export function pictureUri({ path, content, picture }: MemoryFile): string {
  const { scene = content, width = 4, height = 3, sharpness = Infinity } = picture ?? {};
  const subject = seededChance(`scene ${scene}`);
  if (/screenshot|screen-/i.test(path)) return screenshot(subject);

  const { between } = seededChance(content);
  const shrink = SIDE / Math.max(width, height);
  const [frameWidth, frameHeight] = [Math.round(width * shrink), Math.round(height * shrink)];
  const framing = [
    `translate(${frameWidth / 2 + between(-10, 10)} ${frameHeight / 2 + between(-6, 6)})`,
    `rotate(${between(-1.5, 1.5)}) scale(1.12) translate(${-SIDE / 2} ${-SIDE / 2})`,
  ].join(' ');
  const blur = sharpness < LOOKS_SHARP_FROM ? 'filter="url(#shake)"' : '';
  return svgUri(
    frameWidth,
    frameHeight,
    `<filter id="shake"><feGaussianBlur stdDeviation="11 6"/><feComponentTransfer><feFuncA type="discrete" tableValues="1"/></feComponentTransfer></filter>` +
      `<g transform="${framing}" ${blur}>${landscape(subject)}</g>`,
  );
}
