import { memo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import type { FoodScope } from '../../types/search.type';
import { AppText } from '../AppText';
import { ChoiceSheet } from '../ChoiceSheet';
import { Icon } from '../Icon';
import type { Choice } from '../Segments';
import { Tappable } from '../Tappable';

const SCOPES: Choice<FoodScope>[] = [
  { value: 'all', label: 'All foods', detail: 'The whole USDA catalogue' },
  {
    value: 'everyday',
    label: 'Everyday',
    detail: 'Foods that people commonly buy and cook',
  },
  {
    value: 'vegetarian',
    label: 'Everyday vegetarian',
    detail: 'No meat, fish, gelatine or rennet cheeses such as Parmesan',
  },
  {
    value: 'vegan',
    label: 'Everyday vegan',
    detail: 'No dairy, eggs or honey either',
  },
];

interface Props {
  scope: FoodScope;
  onChange(change: { scope: FoodScope }): void;
}

export const ScopeFilter = memo(function ScopeFilter({
  scope,
  onChange,
}: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-expanded={open}
        style={[arrange.row, styles.button]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <AppText
          variant="small"
          weight="bold"
          colour="brand"
          style={arrange.shrink}
        >
          {SCOPES.find(choice => choice.value === scope)?.label}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Tappable>
      {open && (
        <ChoiceSheet
          title="Foods to show"
          choices={SCOPES}
          value={scope}
          onChange={chosen => onChange({ scope: chosen })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ button: { flexShrink: 1, gap: space.xs } });
