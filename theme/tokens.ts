const lightColours = {
  page: '#F5F7FA',
  card: '#FFFFFF',
  track: '#E8EAED',
  text: '#171717',
  muted: '#525252',
  blue: '#0061CB',
  green: '#0A7350',
  amber: '#8D5A06',
  red: '#C41111',
  orange: '#A84704',
  pink: '#B0206A',
  purple: '#6B3FC0',
  teal: '#0B6C7C',
  olive: '#4D6B0F',
  /** For graphics only: it is too faint for text. */
  grey: '#6B7280',
  /** Text on a filled accent. */
  onAccent: '#FFFFFF',
  snackbar: '#1F1F22',
  scrim: '#00000080',
};

export type Tone = keyof typeof lightColours;

const darkColours: Record<Tone, string> = {
  page: '#141416',
  card: '#1F1F22',
  track: '#2C2C2E',
  text: '#F5F5F5',
  muted: '#C4C4C8',
  blue: '#5AC8FA',
  green: '#34D399',
  amber: '#F5B73B',
  red: '#F87979',
  orange: '#FB923C',
  pink: '#F58BC0',
  purple: '#B79BFA',
  teal: '#4FD1DB',
  olive: '#B5D96A',
  grey: '#9CA3AF',
  onAccent: '#141416',
  snackbar: '#38383C',
  scrim: '#000000B3',
};

const measures = {
  space: { xxs: 4, xs: 8, sm: 12, md: 16, gutter: 20, lg: 24, xl: 32 },
  radius: { tile: 15, card: 24, pill: 999 },
  /** The least width and height of anything that can be tapped. */
  touch: 48,
};

export type Theme = typeof measures & {
  dark: boolean;
  colours: Record<Tone, string>;
  shadow: string;
};

export const LIGHT: Theme = {
  ...measures,
  dark: false,
  colours: lightColours,
  shadow: '0 4px 14px #1B2A4112',
};
export const DARK: Theme = {
  ...measures,
  dark: true,
  colours: darkColours,
  shadow: '0 4px 14px #00000040',
};

/** A colour at 13 %, as the ground for an icon or label of that colour. */
export const tint = (colour: string) => `${colour}21`;
