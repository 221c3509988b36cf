import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, space } from '../../constants/layout';
import { useFoodGroups } from '../../hooks/useFoods';
import { Chip } from '../Chip';
import { FoodEmoji } from './FoodPicture';

interface Props {
  groupId: number | null;
  onChange(change: { groupId: number | null }): void;
}

export const GroupChips = memo(function GroupChips({
  groupId,
  onChange,
}: Props) {
  const { data: groups = [] } = useFoodGroups();
  const scroller = useRef<ScrollView>(null);

  // Clear filters selects "All" from elsewhere, so bring it back into view.
  useEffect(() => {
    if (groupId === null) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [groupId]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label="Food group"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="All"
        selected={groupId === null}
        onPress={() => onChange({ groupId: null })}
      />
      {groups.map(group => (
        <Chip
          key={group.id}
          label={group.name}
          picture={<FoodEmoji picture={group.picture} />}
          selected={group.id === groupId}
          onPress={() => onChange({ groupId: group.id })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
  chips: { gap: space.sm, paddingHorizontal: GUTTER },
});
