import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { useServices } from '../hooks/useServices';
import { AutoCleanScreen } from '../screens/AutoClean/AutoCleanScreen';
import { CategoryScreen } from '../screens/Category/CategoryScreen';
import { DuplicatesScreen } from '../screens/Duplicates/DuplicatesScreen';
import { FolderScreen } from '../screens/Folder/FolderScreen';
import { KeptScreen } from '../screens/Kept/KeptScreen';
import { LargeFilesScreen } from '../screens/LargeFiles/LargeFilesScreen';
import { LockSettingsScreen } from '../screens/Lock/LockSettingsScreen';
import { PermissionsAuditScreen } from '../screens/PermissionsAudit/PermissionsAuditScreen';
import { ReviewScreen } from '../screens/Recommendations/ReviewScreen';
import { RecycleBinScreen } from '../screens/RecycleBin/RecycleBinScreen';
import { SimilarPhotosScreen } from '../screens/SimilarPhotos/SimilarPhotosScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { TreemapScreen } from '../screens/Treemap/TreemapScreen';
import { WatchListScreen } from '../screens/WatchList/WatchListScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigator() {
  const { dark, colours } = useTheme();
  const { notifications } = useServices().device;
  const navigation = useNavigationContainerRef();
  const animation = useReducedMotion() ? 'none' : 'default';
  const [ready, setReady] = useState(false);
  useEffect(
    () => (ready ? notifications.onOpened(() => navigation.navigate('WatchList')) : undefined),
    [ready, notifications, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colours.page },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="LargeFiles" component={LargeFilesScreen} />
        <Stack.Screen name="Folder" component={FolderScreen} />
        <Stack.Screen name="Kept" component={KeptScreen} />
        <Stack.Screen name="RecycleBin" component={RecycleBinScreen} />
        <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
        <Stack.Screen name="SimilarPhotos" component={SimilarPhotosScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Treemap" component={TreemapScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="WatchList" component={WatchListScreen} />
        <Stack.Screen name="AutoClean" component={AutoCleanScreen} />
        <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
        <Stack.Screen name="PermissionsAudit" component={PermissionsAuditScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
