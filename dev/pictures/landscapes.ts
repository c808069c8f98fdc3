import type { Chance } from '../chance';
import { gradient, repeated } from './svg';

/** Landscapes are drawn on a square of this side. */
export const SIDE = 400;

const LIGHTS = [
  { zenith: '#58B4F5', horizon: '#E3F4FF', sun: '#FFF8D6', land: '#1F6B4F', sea: '#1477B8' },
  { zenith: '#4B3A9B', horizon: '#FF9E6B', sun: '#FFE7AD', land: '#3A1F47', sea: '#5B3B8C' },
  { zenith: '#FFD3A5', horizon: '#FD8A92', sun: '#FFF6E5', land: '#7A2A52', sea: '#B9527A' },
  { zenith: '#9FE0CF', horizon: '#F3FBE4', sun: '#FFFFFF', land: '#14563F', sea: '#1C8C86' },
  { zenith: '#101A45', horizon: '#4F74B8', sun: '#F2F5FF', land: '#0A1230', sea: '#16265C' },
  { zenith: '#6EC1F0', horizon: '#FFE9BF', sun: '#FFFDF2', land: '#A5571E', sea: '#12A0B5' },
  { zenith: '#F59E42', horizon: '#FFE8A3', sun: '#FFFBEA', land: '#6B2E16', sea: '#C4602B' },
  { zenith: '#8FA8E8', horizon: '#FBE3F0', sun: '#FFFFFF', land: '#38457F', sea: '#5F78C4' },
];

type Ground = (chance: Chance, light: (typeof LIGHTS)[number]) => string;

/** Three ridges, paler with distance. `edge` draws one stretch of a ridge. */
const ridges = (land: string, edge: (x: number, y: number) => string) =>
  repeated(3, (ridge) => {
    const [left, y] = [-30 - ridge * 55, 235 + ridge * 42];
    const outline = repeated(4, (step) => edge(left + step * 150, y));
    return `<path d="M${left} ${SIDE}V${y}${outline}V${SIDE}Z" fill="${land}" opacity="${0.35 + ridge * 0.22}"/>`;
  });

const mountains: Ground = ({ int }, { land }) =>
  ridges(land, (x, y) => `L${x + int(55, 95)} ${y - int(35, 95)}L${x + 150} ${y - int(0, 20)}`);

const hills: Ground = ({ int }, { land }) =>
  ridges(land, (x, y) => `S${x + 90} ${y + int(-42, 28)} ${x + 150} ${y}`);

const forest: Ground = (chance, light) =>
  hills(chance, light) +
  repeated(9, (tree) => {
    const place = `translate(${tree * 48 + chance.int(-12, 22)} ${chance.int(325, 365)})`;
    return `<path d="M0-90l17 32h-8l17 30h-9l16 28h-66l16-28h-9l17-30h-8z" fill="${light.land}" transform="${place} scale(${chance.between(0.8, 1.6)})"/>`;
  });

const water: Ground = ({ int }, { sea, sun }) =>
  `<rect y="255" width="${SIDE}" height="145" fill="${sea}"/>` +
  repeated(
    14,
    (wave) =>
      `<rect x="${int(0, 360)}" y="${263 + wave * 10}" width="${int(25, 90)}" height="3" rx="1.5" fill="${sun}" opacity=".35"/>`,
  );

const lake: Ground = (chance, light) => mountains(chance, light) + water(chance, light);

const sailing: Ground = (chance, light) =>
  `${water(chance, light)}<g transform="translate(${chance.int(120, 280)} ${chance.int(272, 295)})"><path d="M2-8v-105l52 105zM-4-8v-84l-38 84z" fill="#FFF"/><path d="M-52 0h112l-20 20h-74z" fill="${light.land}"/></g>`;

const city: Ground = (chance, light) =>
  repeated(10, (block) => {
    const [x, top] = [block * 41 - 4, chance.int(115, 215)];
    const windows = repeated(14, (pane) =>
      chance.oneIn(2)
        ? `<rect x="${x + 8 + (pane % 2) * 14}" y="${top + 10 + (pane >> 1) * 18}" width="7" height="9" fill="${light.sun}"/>`
        : '',
    );
    return `<g opacity="${chance.between(0.7, 1)}"><rect x="${x}" y="${top}" width="37" height="150" fill="${light.land}"/>${windows}</g>`;
  }) + water(chance, light);

const balloons: Ground = (chance, light) =>
  hills(chance, light) +
  repeated(3, (balloon) => {
    const place = `translate(${85 + balloon * 115} ${chance.int(110, 190)})`;
    return `<g transform="${place} scale(${chance.between(0.5, 1.2)})"><path d="M-8 48C-62 0-36-42 0-42S62 0 8 48z" fill="hsl(${chance.int(330, 400)} 85% 58%)"/><path d="M-3 48C-22 0-14-42 0-42S22 0 3 48z" fill="#FFF" opacity=".8"/><rect x="-7" y="53" width="14" height="11" rx="2" fill="${light.land}"/></g>`;
  });

const GROUNDS = [mountains, mountains, hills, forest, lake, sailing, city, balloons];

export function landscape(chance: Chance): string {
  const { int, pick } = chance;
  const light = pick(LIGHTS);
  const sun = `cx="${int(90, 310)}" cy="${int(105, 175)}" fill="${light.sun}"`;
  return [
    gradient('sky', light.zenith, light.horizon),
    `<rect width="${SIDE}" height="${SIDE}" fill="${light.horizon}"/>`,
    `<rect width="${SIDE}" height="260" fill="url(#sky)"/>`,
    `<circle ${sun} r="48" opacity=".22"/><circle ${sun} r="28"/>`,
    repeated(
      int(0, 3),
      () =>
        `<path d="M${int(0, 320)} ${int(70, 140)}a13 13 0 0 1 6-25 22 22 0 0 1 42-5 15 15 0 0 1 16 30z" fill="#FFF" opacity=".4"/>`,
    ),
    pick(GROUNDS)(chance, light),
  ].join('');
}
