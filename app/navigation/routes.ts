import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AppSort } from '../../domain/apps';
import type { Category } from '../../domain/category';
import type { FileFilter } from '../../domain/fileFilter';

export type TabRoutes = {
  Dashboard: undefined;
  Recommendations: undefined;
  Apps: { sort?: AppSort } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Category: { category: Category; volume?: string };
  LargeFiles: undefined;
  /** A folder's own files. */
  Folder: FileFilter & { folder: string };
  Kept: undefined;
  RecycleBin: undefined;
  Duplicates: undefined;
  SimilarPhotos: undefined;
  /** One recommendation's files, as a checklist. */
  Review: { id: string };
  Treemap: undefined;
  Timeline: undefined;
  WatchList: undefined;
  AutoClean: undefined;
  LockSettings: undefined;
  PermissionsAudit: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
