import { ScreenFrame } from '../components/ScreenFrame';
import { TabHeader } from '../components/TabHeader';

export function ToolsScreen() {
  return (
    <ScreenFrame>
      <TabHeader icon="calculator" eyebrow="Work it out" title="Tools" />
    </ScreenFrame>
  );
}
