import { formatGrams } from '../../helpers/format.helper';
import { AppText } from '../AppText';

export function ProteinAmount({ proteinG }: { proteinG: number }) {
  return (
    <AppText variant="heading" colour="brand">
      {formatGrams(proteinG)}
      <AppText variant="caption" colour="secondary">
        {' protein'}
      </AppText>
    </AppText>
  );
}
