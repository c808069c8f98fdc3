import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { IconName } from '../../theme/looks';
import { themedStyles } from '../../theme/themedStyles';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, [open: IconName, closed: IconName]> = {
  Dashboard: ['view-dashboard', 'view-dashboard-outline'],
  Recommendations: ['lightbulb', 'lightbulb-outline'],
  Apps: ['view-grid', 'view-grid-outline'],
  Settings: ['cog', 'cog-outline'],
};

/** Each tab is as wide as its name needs, since equal quarters would cut "Recommendations" short. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map(({ name }, index) => {
        const open = index === state.index;
        const tone = open ? 'blue' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={open}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name as keyof TabRoutes][open ? 0 : 1]} tone={tone} />
            <Text variant="tag" tone={tone}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours, space }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.track,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
  },
}));
