import { FoodsScreen } from '../screens/FoodsScreen';
import { ListsScreen } from '../screens/ListsScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { RecipesScreen } from '../screens/RecipesScreen';
import { ToolsScreen } from '../screens/ToolsScreen';

export const TABS = [
  { home: 'Foods', icon: 'nutrition', screen: FoodsScreen },
  { home: 'Plan', icon: 'calendar', screen: PlanScreen },
  { home: 'Recipes', icon: 'restaurant', screen: RecipesScreen },
  { home: 'Lists', icon: 'basket', screen: ListsScreen },
  { home: 'Tools', icon: 'calculator', screen: ToolsScreen },
] as const;
