import type { AppUsage } from '../../domain/apps';
import { MB } from '../../domain/units';
import { native, type NativeApp } from './nativeModule';

/** Android gives a time near 1970 for an app that it has not seen used. */
const FIRST_ANDROID_PHONE = Date.UTC(2008, 0);

/** Its code lies on the read-only system partition, and takes none of the owner's space. */
const isBuiltIn = (app: NativeApp) => app.system && !app.updated;

/** A phone has hundreds of built-in parts that hold next to nothing. */
const takesSpace = (app: NativeApp) => !isBuiltIn(app) || (app.dataBytes ?? 0) >= MB;

export async function getAppUsage(): Promise<AppUsage[]> {
  return (await native.listApps()).filter(takesSpace).map((app) => ({
    packageId: app.packageId,
    label: app.label,
    installBytes: app.appBytes ?? app.apkBytes,
    dataBytes: app.dataBytes,
    cacheBytes: app.cacheBytes,
    lastUsedAt: (app.lastUsedAt ?? 0) > FIRST_ANDROID_PHONE ? app.lastUsedAt : null,
  }));
}
