import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddItemField } from '../components/lists/AddItemField';
import { FavouritesList } from '../components/lists/FavouritesList';
import { GroceryList } from '../components/lists/GroceryList';
import { ScreenFrame } from '../components/ScreenFrame';
import { Segments, type Choice } from '../components/Segments';
import { TabHeader } from '../components/TabHeader';
import { GUTTER, space } from '../constants/layout';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { ListSegment, ScreenProps } from '../types/routes.type';

const SEGMENTS: Choice<ListSegment>[] = [
  { value: 'favourites', label: 'Favourites' },
  { value: 'grocery', label: 'Grocery' },
];

export function ListsScreen() {
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'Lists'>['route']>();
  const segment = params?.segment ?? 'favourites';
  // Held here so that it survives a change of segment.
  const [draftLabel, setDraftLabel] = useState('');

  return (
    <ScreenFrame>
      <TabHeader icon="basket" eyebrow="Saved on this phone" title="Lists" />
      <View style={styles.segments}>
        <Segments
          title="List"
          choices={SEGMENTS}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === 'favourites' ? (
        <FavouritesList />
      ) : (
        <GroceryList
          header={<AddItemField text={draftLabel} setText={setDraftLabel} />}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: space.md },
});
