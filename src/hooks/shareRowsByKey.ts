import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * A query's `structuralSharing` that pairs rows by a key. The default pairs them
 * by index, so removing one row would render all those after it again.
 */
export const shareRowsByKey =
  <Row>(key: keyof Row) =>
  (oldRows: unknown = [], newRows: unknown) => {
    const oldRowsByKey = new Map(
      (oldRows as Row[]).map(row => [row[key], row]),
    );
    return (newRows as Row[]).map(row =>
      replaceEqualDeep(oldRowsByKey.get(row[key]), row),
    );
  };
