/** Android tells data, cache and last use only with usage access; they are null without it. */
export interface AppUsage {
  packageId: string;
  label: string;
  installBytes: number;
  /** Includes `cacheBytes`, as Android reports it. */
  dataBytes: number | null;
  cacheBytes: number | null;
  lastUsedAt: number | null;
}

export const appTotalBytes = (app: AppUsage) => app.installBytes + (app.dataBytes ?? 0);
