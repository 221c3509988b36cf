import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { palette } from '../constants/palette';
import type { TabRoutes } from '../types/routes.type';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();
const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: palette.page,
    primary: palette.brand,
  },
};

export function MainTabs() {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        {TABS.map(({ home, screen }) => (
          <Tabs.Screen key={home} name={`${home}Tab`}>
            {() => <TabStack home={home} screen={screen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
