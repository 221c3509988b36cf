import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { TabHeader } from '../components/TabHeader';
import { CalculatorLink } from '../components/tools/CalculatorLink';
import { ReferenceLink } from '../components/tools/ReferenceLink';
import { ToolLink } from '../components/tools/ToolLink';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function ToolsScreen() {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame>
      <TabHeader icon="calculator" eyebrow="Work it out" title="Tools" />
      <ScrollingBody>
        <ReferenceLink onPress={() => navigation.navigate('DailyReference')} />
        <CalculatorLink onPress={() => navigation.navigate('Calculator')} />
        <ToolLink
          icon="body-outline"
          title="BMI"
          detail="From your height and weight"
          onPress={() => navigation.navigate('Bmi')}
        />
        <ToolLink
          icon="information-circle-outline"
          title="About"
          detail="Data, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollingBody>
    </ScreenFrame>
  );
}
