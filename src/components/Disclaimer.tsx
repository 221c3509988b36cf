import { DISCLAIMER } from '../constants/wording';
import { AppText } from './AppText';

export function Disclaimer() {
  return (
    <AppText variant="caption" colour="secondary" align="center">
      {DISCLAIMER}
    </AppText>
  );
}
