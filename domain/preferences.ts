export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const RETENTION_CHOICES = [7, 14, 30, 'off'] as const;

export const MIN_THRESHOLD_MB = 10;
const MAX_THRESHOLD_MB = 1000;

/** Round numbers, each about one and a half times the last. */
export const THRESHOLD_STEPS_MB = [
  MIN_THRESHOLD_MB,
  15,
  20,
  30,
  50,
  75,
  100,
  150,
  200,
  300,
  500,
  750,
  MAX_THRESHOLD_MB,
];

export type Retention = (typeof RETENTION_CHOICES)[number];

export interface Preferences {
  theme: (typeof THEME_CHOICES)[number];
  retentionDays: Retention;
  largeThresholdMB: number;
  onboarded: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  retentionDays: 30,
  largeThresholdMB: 50,
  onboarded: false,
};
