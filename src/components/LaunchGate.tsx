import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette } from '../constants/palette';
import { arrange } from '../constants/surfaces';
import { AppPartsContext } from '../context/AppPartsContext';
import { useLaunch } from '../hooks/useLaunch';
import { NewerDatabaseError } from '../storage/migrate';
import type { AppParts } from '../types/app.type';
import { FailureScreen } from './FailureScreen';
import { ScreenFrame } from './ScreenFrame';

const TOO_NEW = {
  title: 'Update Proteinary to go on',
  detail:
    'Your data was saved by a newer version of the app. It has not been changed, and will open once you update.',
};
const WONT_OPEN = {
  title: "Couldn't open your data",
  detail:
    'Nothing has been deleted. If the phone is short of space, free some and try again.',
};

/** Shows the app once its database is ready, and says so if it cannot be opened. */
export function LaunchGate({
  parts,
  children,
}: {
  parts: AppParts;
  children: ReactNode;
}) {
  const { data: db, error, refetch } = useLaunch(parts);
  const ready = useMemo(() => db && { ...parts, db }, [parts, db]);

  if (ready) return <AppPartsContext value={ready}>{children}</AppPartsContext>;
  if (error)
    return (
      <FailureScreen
        {...(error instanceof NewerDatabaseError ? TOO_NEW : WONT_OPEN)}
        onRetry={refetch}
      />
    );
  return (
    <ScreenFrame>
      <ActivityIndicator
        aria-label="Opening Proteinary"
        size="large"
        color={palette.brand}
        style={arrange.fill}
      />
    </ScreenFrame>
  );
}
