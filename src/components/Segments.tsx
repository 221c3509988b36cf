import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../constants/layout';
import { palette } from '../constants/palette';
import { useLargeText } from '../hooks/useLargeText';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second, quieter line. */
  detail?: string;
  /** The accessible name, where the two lines would not read well. */
  spoken?: string;
}

export interface ChoiceProps<Value> {
  /** What is being chosen. */
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({
  title,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const largeText = useLargeText();
  return (
    <View role="radiogroup" aria-label={title} style={styles.track}>
      {choices.map(choice => {
        const selected = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={selected}
            aria-label={choice.spoken}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              largeText && styles.roomy,
              selected && styles.selected,
            ]}
          >
            <AppText
              variant="small"
              weight="bold"
              colour={selected ? 'onBrand' : 'text'}
            >
              {choice.label}
            </AppText>
            {choice.detail !== undefined && (
              <AppText
                variant="caption"
                colour={selected ? 'onBrand' : 'secondary'}
              >
                {choice.detail}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: TARGET / 2 + 4,
    borderWidth: 1,
    borderColor: palette.softEdge,
    backgroundColor: palette.soft,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: TARGET / 2,
    backgroundColor: palette.soft,
  },
  roomy: { paddingHorizontal: space.md },
  selected: { backgroundColor: palette.brand },
});
