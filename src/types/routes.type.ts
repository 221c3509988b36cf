import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type ListSegment = 'favourites' | 'grocery';

/** The first screen of each tab. */
export type HomeRoutes = {
  Foods: undefined;
  Plan: undefined;
  Recipes: undefined;
  Lists: { segment: ListSegment } | undefined;
  Tools: undefined;
};

export type StackRoutes = HomeRoutes & {
  FoodDetail: { fdcId: number };
  RecipeDetail: { recipeId: number };
  DailyReference: undefined;
  Calculator: undefined;
  SavedCalculations: undefined;
  Bmi: undefined;
  About: undefined;
};

export type TabRoutes = Record<
  `${keyof HomeRoutes}Tab`,
  NavigatorScreenParams<StackRoutes> | undefined
>;

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackRoutes>,
  BottomTabNavigationProp<TabRoutes>
>;

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}
