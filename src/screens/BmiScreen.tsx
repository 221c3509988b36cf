import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';

export function BmiScreen() {
  return (
    <ScreenFrame>
      <DetailHeader title="BMI" />
    </ScreenFrame>
  );
}
