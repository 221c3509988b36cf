/** A set of an index's entries, one bit for each. */
export type EntrySet = Int32Array;

export const emptySet = (size: number): EntrySet =>
  new Int32Array(Math.ceil(size / 32));

export const fullSet = (size: number) => emptySet(size).fill(-1);

export const isEmpty = (set: EntrySet) => set.every(bits => bits === 0);

export function addEntry(set: EntrySet, entry: number) {
  set[entry >> 5] |= 1 << (entry & 31);
}

export const union = (a: EntrySet, b: EntrySet): EntrySet =>
  a.map((bits, at) => bits | b[at]);

export const intersection = (a: EntrySet, b: EntrySet): EntrySet =>
  a.map((bits, at) => bits & b[at]);

/** The entries of `set` in ascending order. */
export function listEntries(set: EntrySet, size: number): number[] {
  const entries: number[] = [];
  for (let entry = 0; entry < size; entry++) {
    if (set[entry >> 5] & (1 << (entry & 31))) entries.push(entry);
  }
  return entries;
}
