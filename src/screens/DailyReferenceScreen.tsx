import { DetailHeader } from '../components/DetailHeader';
import { Disclaimer } from '../components/Disclaimer';
import { Loaded } from '../components/Loaded';
import { ExampleDayCard } from '../components/reference/ExampleDayCard';
import { ReferenceCard } from '../components/reference/ReferenceCard';
import { ReferenceChoiceForm } from '../components/reference/ReferenceChoiceForm';
import { ReferencePrompt } from '../components/reference/ReferencePrompt';
import { ReferenceSources } from '../components/reference/ReferenceSources';
import { SuggestionsCard } from '../components/reference/SuggestionsCard';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { getReferenceGroup } from '../helpers/reference.helper';
import { useEverydayFoods } from '../hooks/useFoods';
import { useFoodChoicesPrefetch } from '../hooks/useFoodChoicesPrefetch';
import { useSettings } from '../hooks/useSettings';

export function DailyReferenceScreen() {
  useFoodChoicesPrefetch();
  const settings = useSettings();
  const everydayFoodsQuery = useEverydayFoods();
  const group = getReferenceGroup(settings);
  const profile = group && { group, eatingStyle: settings.eatingStyle };
  return (
    <ScreenFrame>
      <DetailHeader title="Daily protein reference" />
      <ScrollingBody>
        <ReferenceChoiceForm />
        {group ? <ReferenceCard group={group} /> : <ReferencePrompt />}
        {profile && (
          <Loaded query={everydayFoodsQuery}>
            {foods => (
              <>
                <SuggestionsCard everydayFoods={foods} profile={profile} />
                <ExampleDayCard everydayFoods={foods} profile={profile} />
              </>
            )}
          </Loaded>
        )}
        <ReferenceSources selectedGroup={group} />
        {group && <Disclaimer />}
      </ScrollingBody>
    </ScreenFrame>
  );
}
