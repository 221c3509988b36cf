import { StyleSheet, View } from 'react-native';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import type { MeasurementInput } from '../../hooks/useMeasurementInput';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { NumberField } from '../NumberField';
import { FieldError } from '../TextField';

interface Props {
  title: string;
  icon: IconName;
  input: MeasurementInput;
}

export function MeasurementCard({ title, icon, input }: Props) {
  const largeText = useLargeText();
  const { fields, texts, error, changeText, finishEdit } = input;
  return (
    <Card
      style={[
        styles.card,
        fields.length > 1 && styles.twoFields,
        largeText && styles.fullWidth,
      ]}
    >
      <View style={arrange.row}>
        <IconDisc name={icon} size={28} />
        <AppText variant="small" weight="bold" colour="secondary">
          {title}
        </AppText>
      </View>
      <View style={arrange.row}>
        {fields.map(({ label, unit }, index) => (
          <View key={unit} style={arrange.fill}>
            <NumberField
              label={label}
              unit={unit}
              value={texts[index]}
              invalid={error !== undefined}
              onChangeText={text => changeText(index, text)}
              onBlur={finishEdit}
            />
          </View>
        ))}
      </View>
      {error !== undefined && <FieldError>{error}</FieldError>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 120, padding: 10 },
  twoFields: { flexBasis: 204 },
  fullWidth: { flexBasis: '100%' },
});
