import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it appears or changes. */
export function LiveText(props: AppTextProps & { children: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return (
    <AppText
      role="status"
      aria-live="polite"
      accessibilityLiveRegion="polite"
      {...props}
    />
  );
}
