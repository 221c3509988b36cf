import { Button } from '../components/Button';
import { SavedCalculationList } from '../components/calculator/SavedCalculationList';
import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';
import { StateMessage } from '../components/StateMessage';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenCalculation } from '../hooks/useOpenCalculation';

function EmptyState() {
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon="bookmark-outline"
      title="Nothing saved yet"
      detail="Add foods in the calculator, then tap Save to keep them here."
    >
      <Button
        label="Go to the calculator"
        onPress={() => navigation.popTo('Calculator')}
      />
    </StateMessage>
  );
}

export function SavedCalculationsScreen() {
  const openCalculation = useOpenCalculation();
  return (
    <ScreenFrame>
      <DetailHeader title="Saved calculations" />
      <SavedCalculationList
        emptyState={<EmptyState />}
        onOpen={openCalculation}
      />
    </ScreenFrame>
  );
}
