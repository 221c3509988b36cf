import { useEffect, useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

const BATCH_SIZE = 6;
/** Leaves the JavaScript thread free for input between batches. */
const BATCH_INTERVAL_MS = 50;
/** Rows are mounted down to this many window heights below the scroll offset. */
const WINDOW_COUNT = 3;

/**
 * Returns how many of `totalCount` rows a list without virtualisation should
 * mount: one screenful at first, then more in batches as `onScroll` is called.
 */
export function useIncrementalRowCount(
  totalCount: number,
  minRowHeight: number,
) {
  const { height: windowHeight } = useWindowDimensions();
  const countRows = (height: number) => Math.ceil(height / minRowHeight);
  const [rowCount, setRowCount] = useState(countRows(windowHeight));
  const [targetCount, setTargetCount] = useState(
    countRows(WINDOW_COUNT * windowHeight),
  );
  const needsBatch = rowCount < Math.min(targetCount, totalCount);

  useEffect(() => {
    if (!needsBatch) return;
    const timer = setTimeout(
      () => setRowCount(rowCount + BATCH_SIZE),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [needsBatch, rowCount]);

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setTargetCount(
      countRows(nativeEvent.contentOffset.y + WINDOW_COUNT * windowHeight),
    );

  return { rowCount, onScroll };
}
