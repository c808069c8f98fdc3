import type { Grants } from '../../../device/device';
import type { Look } from '../../../theme/looks';
import type { GrantRequest } from '../../hooks/useGrants';

export interface Step extends Look {
  title: string;
  body: string;
  asks?: { request: GrantRequest; isGranted(grants: Grants): boolean };
}

export const STEPS: [Step, ...Step[]] = [
  {
    icon: 'shield-check-outline',
    tone: 'green',
    title: 'Free up space.\nLose nothing.',
    body: 'Unstow shows what fills your phone, and holds what you delete in a bin. It works offline: no account, no ads, and nothing ever leaves the phone.',
  },
  {
    icon: 'folder-search-outline',
    tone: 'blue',
    title: 'Storage access',
    body: 'Allow all files, so that Unstow can find large videos, forgotten downloads and duplicates. It deletes nothing unless you ask.',
    asks: { request: 'requestAllFiles', isGranted: ({ storage }) => storage !== 'none' },
  },
  {
    icon: 'view-grid-outline',
    tone: 'purple',
    title: 'Usage access',
    body: 'This shows how much each app stores and when you last used it. Everything else works without it.',
    asks: { request: 'requestUsage', isGranted: ({ usage }) => usage },
  },
];
