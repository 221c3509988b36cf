import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';

export function RecipeDetailScreen() {
  return (
    <ScreenFrame>
      <DetailHeader title="Recipe" />
    </ScreenFrame>
  );
}
