import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppsScreen } from '../screens/Apps/AppsScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { RecommendationsScreen } from '../screens/Recommendations/RecommendationsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Dashboard" component={DashboardScreen} />
    <Tab.Screen name="Recommendations" component={RecommendationsScreen} />
    <Tab.Screen name="Apps" component={AppsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);
