import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { formatCount } from '../../helpers/format.helper';
import { formatNutrientAmount } from '../../helpers/nutrition/nutrientAmount.helper';
import { useLargeText } from '../../hooks/useLargeText';
import type { NutrientSection } from '../../types/nutrition.type';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

/** A section with more rows starts collapsed. Main nutrients has at most this many. */
const MAX_EXPANDED_ROW_COUNT = 8;

interface Props {
  section: NutrientSection;
  grams: number;
}

export function NutrientTableSection({
  section: { title, rows },
  grams,
}: Props) {
  const isLargeText = useLargeText();
  const [isExpanded, setIsExpanded] = useState(
    rows.length <= MAX_EXPANDED_ROW_COUNT,
  );
  return (
    <View>
      <Tappable
        aria-label={`${title}, ${formatCount(rows.length, 'nutrient')}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[arrange.row, styles.divider]}
      >
        <AppText
          variant="small"
          weight="bold"
          colour="brand"
          style={[arrange.fill, styles.title]}
        >
          {title}
        </AppText>
        {!isExpanded && (
          <AppText variant="small" colour="secondary">
            {rows.length}
          </AppText>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tappable>
      {isExpanded &&
        rows.map(row => (
          <View
            key={row.id}
            accessible
            testID={`nutrient-${row.id}`}
            style={[
              !isLargeText && arrange.row,
              styles.divider,
              styles.row,
              row.isNested && styles.nested,
            ]}
          >
            <AppText
              variant={isLargeText ? 'small' : 'body'}
              colour={row.isNested ? 'secondary' : 'text'}
              style={!isLargeText && arrange.fill}
            >
              {row.label}
            </AppText>
            <AppText weight="bold" tabular>
              {formatNutrientAmount(row, grams)}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1, borderColor: palette.hairline },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  row: { paddingVertical: space.sm },
  nested: { paddingLeft: space.md },
});
