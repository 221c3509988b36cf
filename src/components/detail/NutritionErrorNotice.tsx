import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import type { NutritionErrorCode } from '../../types/nutrition.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { LiveText } from '../LiveText';

const MESSAGES: Record<NutritionErrorCode, string> = {
  offline: "It will load by itself when you're back online.",
  network: "USDA couldn't be reached. Check your connection.",
  timeout: 'USDA took too long to answer.',
  rateLimited: 'USDA has had too many requests. Try again in an hour.',
  unauthorized: 'USDA refused the request. The app may need an update.',
  notFound: 'USDA has no record of this food.',
  httpError: 'USDA had a problem. Try again in a moment.',
  invalidResponse:
    "The answer couldn't be read. On public Wi-Fi, you may need to sign in first.",
};

interface Props {
  errorCode: NutritionErrorCode;
  onRetry(): void;
}

export function NutritionErrorNotice({ errorCode, onRetry }: Props) {
  const isLargeText = useLargeText();
  const isOffline = errorCode === 'offline';
  return (
    <>
      <View style={[arrange.row, styles.notice]}>
        {!isLargeText && (
          <Icon
            name={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            size={26}
            colour="notice"
          />
        )}
        <View style={arrange.fill}>
          <LiveText weight="bold" colour="notice">
            {isOffline
              ? 'Full nutrition needs a connection'
              : "Couldn't load details"}
          </LiveText>
          <AppText variant="small" colour="notice">
            {MESSAGES[errorCode]}
          </AppText>
        </View>
      </View>
      <Button kind="soft" icon="refresh" label="Retry" onPress={onRetry} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.noticeSoft,
  },
});
