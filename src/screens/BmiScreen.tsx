import { AppText } from '../components/AppText';
import { BmiCalculator } from '../components/bmi/BmiCalculator';
import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { Segments, type Choice } from '../components/Segments';
import { useChangeSettings, useSettings } from '../hooks/useSettings';
import type { Units } from '../types/settings.type';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function BmiScreen() {
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <ScreenFrame>
      <DetailHeader title="BMI" />
      <ScrollingBody>
        <Segments
          title="Units"
          choices={UNIT_CHOICES}
          value={settings.units}
          onChange={units => changeSettings({ units })}
        />
        <BmiCalculator key={settings.units} />
        <AppText variant="caption" colour="secondary">
          BMI is a screening figure for adults. It cannot tell muscle from fat.
        </AppText>
      </ScrollingBody>
    </ScreenFrame>
  );
}
