import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';

export function CalculatorScreen() {
  return (
    <ScreenFrame>
      <DetailHeader title="Calculator" />
    </ScreenFrame>
  );
}
