import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';

export function SavedCalculationsScreen() {
  return (
    <ScreenFrame>
      <DetailHeader title="Saved calculations" />
    </ScreenFrame>
  );
}
