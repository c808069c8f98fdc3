import {
  ActivityAction,
  startActivityAsync,
  type IntentLauncherParams,
} from 'expo-intent-launcher';

let away: Promise<unknown> | null = null;

/** Starts a settings activity and resolves when it finishes. Concurrent calls share one activity. */
export async function visit(action: string, params?: IntentLauncherParams): Promise<void> {
  away ??= startActivityAsync(action, params).finally(() => (away = null));
  await away;
}

export const visitSettingsOf = (
  packageId: string,
  page = ActivityAction.APPLICATION_DETAILS_SETTINGS,
) => visit(page, { data: `package:${packageId}` });
