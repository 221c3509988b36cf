import { formatGrams } from '../../helpers/format.helper';
import { REFERENCE_GRAMS } from '../../helpers/reference.helper';
import { rankSuggestions } from '../../helpers/reference/suggestions.helper';
import { useCalculator } from '../../hooks/useCalculator';
import { useCalculatorShare } from '../../hooks/useCalculatorShare';
import { useFavourites } from '../../hooks/useFavourites';
import { useSettings } from '../../hooks/useSettings';
import type { EverydayFood } from '../../types/food.type';
import type { ReferenceProfile } from '../../types/reference.type';
import type { EatingStyle } from '../../types/settings.type';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Loaded } from '../Loaded';
import { Note } from '../tools/Note';
import { SuggestionList } from './SuggestionList';

const INSTRUCTIONS: Record<EatingStyle, string> = {
  mixed: 'Tap a food to add it.',
  vegetarian: 'Tap a vegetarian food to add it.',
  vegan: 'Tap a vegan food to add it.',
};

interface Props {
  everydayFoods: EverydayFood[];
  profile: ReferenceProfile;
}

/** With the calculator's share switched off, servings are sized against the whole reference. */
export function SuggestionsCard({ everydayFoods, profile }: Props) {
  const referenceG = REFERENCE_GRAMS[profile.group];
  const { showCalculatorShare } = useSettings();
  const share = useCalculatorShare(referenceG);
  const calculatorQuery = useCalculator();
  const favouritesQuery = useFavourites();

  if (share?.toGoG === 0)
    return (
      <Card>
        <Note icon="checkmark" title={`Your ${referenceG} g is covered`}>
          There is nothing left to add. The figure is a reference, not a limit.
        </Note>
      </Card>
    );

  return (
    <Card
      title={
        showCalculatorShare ? 'Ways to add the rest' : 'Ways to add protein'
      }
    >
      <AppText variant="small" colour="secondary">
        {share && `${formatGrams(share.toGoG)} to go. `}
        {INSTRUCTIONS[profile.eatingStyle]}
      </AppText>
      <Loaded query={calculatorQuery}>
        {({ lines }) => (
          <Loaded query={favouritesQuery}>
            {favourites => (
              <SuggestionList
                // A new key resets the list to its first page.
                key={`${profile.group}-${profile.eatingStyle}`}
                suggestions={rankSuggestions({
                  everydayFoods,
                  profile,
                  favouriteIds: favourites.map(({ foodId }) => foodId),
                  calculatorFoods: lines.flatMap(({ food }) => food ?? []),
                  toGoG: share?.toGoG ?? referenceG,
                })}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Card>
  );
}
