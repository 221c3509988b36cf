import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';

export function AboutScreen() {
  return (
    <ScreenFrame>
      <DetailHeader title="About" />
    </ScreenFrame>
  );
}
