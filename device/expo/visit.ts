import {
  ActivityAction,
  startActivityAsync,
  type IntentLauncherParams,
} from 'expo-intent-launcher';

let away: Promise<unknown> | null = null;

/** Opens another app's screen and resolves when the owner is back. A second tap joins the first. */
export async function visit(action: string, params?: IntentLauncherParams): Promise<void> {
  away ??= startActivityAsync(action, params).finally(() => (away = null));
  await away;
}

export const visitSettingsOf = (
  packageId: string,
  page = ActivityAction.APPLICATION_DETAILS_SETTINGS,
) => visit(page, { data: `package:${packageId}` });
