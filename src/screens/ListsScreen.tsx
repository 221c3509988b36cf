import { ScreenFrame } from '../components/ScreenFrame';
import { TabHeader } from '../components/TabHeader';

export function ListsScreen() {
  return (
    <ScreenFrame>
      <TabHeader icon="basket" eyebrow="Saved on this phone" title="Lists" />
    </ScreenFrame>
  );
}
