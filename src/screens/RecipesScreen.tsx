import { ScreenFrame } from '../components/ScreenFrame';
import { TabHeader } from '../components/TabHeader';

export function RecipesScreen() {
  return (
    <ScreenFrame>
      <TabHeader
        icon="restaurant"
        eyebrow="Protein per serving"
        title="Recipes"
      />
    </ScreenFrame>
  );
}
