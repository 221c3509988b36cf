import { Button } from '../components/Button';
import { Calculator } from '../components/calculator/Calculator';
import { DetailHeader } from '../components/DetailHeader';
import { Loaded } from '../components/Loaded';
import { ScreenFrame } from '../components/ScreenFrame';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCalculator } from '../hooks/useCalculator';

export function CalculatorScreen() {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame>
      <DetailHeader
        title="Calculator"
        action={
          <Button
            kind="pill"
            icon="bookmark-outline"
            label="Saved"
            onPress={() => navigation.navigate('SavedCalculations')}
          />
        }
      />
      <Loaded query={useCalculator()}>
        {totals => <Calculator totals={totals} />}
      </Loaded>
    </ScreenFrame>
  );
}
