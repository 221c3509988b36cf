import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { calculateBmi } from '../../helpers/bmi.helper';
import { useMeasurementInput } from '../../hooks/useMeasurementInput';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { BmiCategoryTable } from './BmiCategoryTable';
import { BmiGauge } from './BmiGauge';
import { BmiReadout } from './BmiReadout';
import { MeasurementCard } from './MeasurementCard';

const PREGNANCY_MESSAGE = "BMI categories don't apply in pregnancy.";

export function BmiCalculator() {
  const { pregnantOrBreastfeeding } = useSettings();
  const height = useMeasurementInput('heightCm');
  const weight = useMeasurementInput('weightKg');
  const result =
    height.value === null || weight.value === null
      ? null
      : calculateBmi(height.value, weight.value);
  return (
    <>
      <View style={styles.inputs}>
        <MeasurementCard title="Height" icon="resize" input={height} />
        <MeasurementCard title="Weight" icon="scale" input={weight} />
      </View>
      <Card style={styles.result}>
        <BmiReadout result={result} />
        {pregnantOrBreastfeeding && <Notice>{PREGNANCY_MESSAGE}</Notice>}
        <BmiGauge bmi={result?.value} />
        <BmiCategoryTable currentId={result?.category.id} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  result: { paddingBottom: space.sm },
});
