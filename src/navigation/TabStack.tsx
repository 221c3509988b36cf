import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { ToastOutlet } from '../components/ToastOutlet';
import { AboutScreen } from '../screens/AboutScreen';
import { BmiScreen } from '../screens/BmiScreen';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { DailyReferenceScreen } from '../screens/DailyReferenceScreen';
import { FoodDetailScreen } from '../screens/FoodDetailScreen';
import { RecipeDetailScreen } from '../screens/RecipeDetailScreen';
import { SavedCalculationsScreen } from '../screens/SavedCalculationsScreen';
import type { HomeRoutes, StackRoutes } from '../types/routes.type';

const Stack = createNativeStackNavigator<StackRoutes>();

function FocusedToastOutlet() {
  // The keyboard covers the tab bar, so the toast rises by the difference in their heights.
  const tabBarHeight = useBottomTabBarHeight();
  return useIsFocused() ? (
    <ToastOutlet offset={{ opened: tabBarHeight }} />
  ) : null;
}

/** A tab's stack. Every detail screen is in each, so Back returns to where it was opened. */
export function TabStack({
  home,
  screen,
}: {
  home: keyof HomeRoutes;
  screen: ComponentType;
}) {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={home} component={screen} />
        <Stack.Screen name="FoodDetail" component={FoodDetailScreen} />
        <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
        <Stack.Screen name="DailyReference" component={DailyReferenceScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen
          name="SavedCalculations"
          component={SavedCalculationsScreen}
        />
        <Stack.Screen name="Bmi" component={BmiScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <FocusedToastOutlet />
    </>
  );
}
