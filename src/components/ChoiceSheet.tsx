import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { arrange, surfaces } from '../constants/surfaces';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ChoiceProps } from './Segments';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

/** A sheet for picking one of several things. Picking closes it. */
export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView
        role="radiogroup"
        aria-label={title}
        contentContainerStyle={styles.list}
      >
        {choices.map(choice => {
          const selected = choice.value === value;
          return (
            <Tappable
              key={choice.label}
              role="radio"
              aria-checked={selected}
              aria-label={choice.spoken}
              onPress={() => {
                onChange(choice.value);
                onClose();
              }}
              style={[
                surfaces.row,
                arrange.row,
                styles.choice,
                selected && styles.selected,
              ]}
            >
              <View style={arrange.fill}>
                <AppText weight="semibold" colour={selected ? 'brand' : 'text'}>
                  {choice.label}
                </AppText>
                {choice.detail !== undefined && (
                  <AppText variant="caption" colour="secondary">
                    {choice.detail}
                  </AppText>
                )}
              </View>
              <Icon
                name={selected ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                colour={selected ? 'brand' : 'faint'}
              />
            </Tappable>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: GUTTER, paddingBottom: space.lg },
  choice: { paddingHorizontal: 14, paddingVertical: space.md },
  selected: { backgroundColor: palette.soft, borderColor: palette.softEdge },
});
