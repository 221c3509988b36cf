import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDailyReference } from '../../hooks/useSettings';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

export function ReferencePill() {
  const navigation = useAppNavigation();
  const referenceG = useDailyReference();
  return (
    <Tappable
      aria-label={
        referenceG === null
          ? undefined
          : `Daily reference, ${referenceG} g a day`
      }
      onPress={() => navigation.navigate('DailyReference')}
      style={styles.pill}
    >
      <AppText variant="caption" weight="bold" colour="darkText">
        {referenceG === null ? (
          'Daily reference'
        ) : (
          <>
            <AppText weight="bold" colour="darkNumber">
              {referenceG} g{' '}
            </AppText>
            a day
          </>
        )}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.dark,
  },
});
