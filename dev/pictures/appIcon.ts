import { seededChance } from '../chance';
import { gradient, svgUri } from './svg';

/** Outlines on a 24 by 24 grid, by a word of the package's name. */
const EMBLEMS: [RegExp, string][] = [
  [/chat|messag|whatsapp|telegram/, 'M4 5h16v11H10l-5 4v-4H4z'],
  [/camera|scanner/, 'M3 8h4l2-3h6l2 3h4v11H3zM12 10a3 3 0 1 0 .01 0'],
  [/gallery|photo/, 'M4 5h16v14H4zM4 17l5-6 4 4 2-2 5 5'],
  [/video|film/, 'M8 5l11 7-11 7z'],
  [/music|guitar/, 'M9 17V6l10-2v11M9 17a2.5 2.5 0 1 0 0 .1M19 15a2.5 2.5 0 1 0 0 .1'],
  [/podcast|recorder/, 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM6 11a6 6 0 0 0 12 0M12 17v4'],
  [/map|transit|ride/, 'M12 21C3 12 5 3 12 3s9 9 0 18zM12 8a2 2 0 1 0 .01 0'],
  [/mail/, 'M3 6h18v12H3zM3 7l9 7 9-7'],
  [/browser|translat|language/, 'M12 3a9 9 0 1 0 .01 0M3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18'],
  [/game/, 'M7 7h10a5 5 0 0 1 0 10H7A5 5 0 0 1 7 7zM6 12h4M8 10v4M16 11v.1M18 13v.1'],
  [/weather|cloud/, 'M7 18a4 4 0 0 1 0-8 5.5 5.5 0 0 1 10.5 1 3.5 3.5 0 0 1 0 7z'],
  [/fitness/, 'M3 12h4l3-7 4 14 3-7h4'],
  [/bank|wallet/, 'M3 6h18v12H3zM3 10h18M7 15h3'],
  [/shop|food/, 'M5 8h14l1 12H4zM9 11V7a3 3 0 0 1 6 0v4'],
  [/calendar/, 'M4 6h16v14H4zM4 11h16M8 3v5M16 3v5'],
  [/note|news|office|book/, 'M6 3h12v18H6zM9 8h6M9 12h6M9 16h3'],
  [/flight/, 'M21 3L3 11l7 3 3 7zM10 14l5-5'],
];
const PLAIN = 'M5 5h5v5H5zM14 5h5v5h-5zM5 14h5v5H5zM14 14h5v5h-5z';

export function appIconUri(packageId: string): string {
  const hue = seededChance(packageId).int(0, 359);
  const emblem = EMBLEMS.find(([word]) => word.test(packageId))?.[1] ?? PLAIN;
  return svgUri(
    40,
    40,
    gradient('tile', `oklch(.68 .16 ${hue})`, `oklch(.54 .17 ${hue + 20})`) +
      '<rect width="40" height="40" rx="11" fill="url(#tile)"/>' +
      `<path d="${emblem}" transform="translate(8 8)" fill="none" stroke="#FFF" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
}
