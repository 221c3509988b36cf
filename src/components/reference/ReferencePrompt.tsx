import { View } from 'react-native';
import { arrange, surfaces } from '../../constants/surfaces';
import { AppText } from '../AppText';
import { FoodEmoji } from '../foods/FoodPicture';
import { DarkSection } from '../summary/DarkSection';

const PICTURES = [
  'egg',
  'beans',
  'fish',
  'glass-of-milk',
  'poultry-leg',
  'peanuts',
];

/** The empty state of `ReferenceCard`, shown until a reference is selected. */
export function ReferencePrompt() {
  return (
    <View style={surfaces.dark}>
      <AppText role="heading" variant="title" colour="darkText">
        How much do you need?
      </AppText>
      <AppText colour="darkSecondary">
        Choose above to see your daily amount, and what it looks like in
        everyday food.
      </AppText>
      <DarkSection style={arrange.apart}>
        {PICTURES.map(picture => (
          <FoodEmoji key={picture} picture={picture} size={30} />
        ))}
      </DarkSection>
    </View>
  );
}
