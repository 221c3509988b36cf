import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';

export function DailyReferenceScreen() {
  return (
    <ScreenFrame>
      <DetailHeader title="Daily protein reference" />
    </ScreenFrame>
  );
}
