import { memo, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useFoodGroups } from '../../hooks/useFoods';
import type { FoodGroup } from '../../types/food.type';
import { Chip } from '../Chip';
import { SideScroller } from '../SideScroller';
import { FoodEmoji } from './FoodPicture';

interface Props {
  groupId: number | null;
  onChange(change: { groupId: number | null }): void;
}

const GroupChip = memo(function GroupChip({
  group,
  selected,
  onChange,
}: {
  group: FoodGroup;
  selected: boolean;
  onChange: Props['onChange'];
}) {
  return (
    <Chip
      label={group.name}
      picture={<FoodEmoji picture={group.picture} />}
      selected={selected}
      onPress={() => onChange({ groupId: group.id })}
    />
  );
});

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
    <SideScroller ref={scroller} role="radiogroup" aria-label="Food group">
      <Chip
        label="All"
        selected={groupId === null}
        onPress={() => onChange({ groupId: null })}
      />
      {groups.map(group => (
        <GroupChip
          key={group.id}
          group={group}
          selected={group.id === groupId}
          onChange={onChange}
        />
      ))}
    </SideScroller>
  );
});
