import {
  applyFilters,
  NO_FILTERS,
} from '../../helpers/search/foodFilter.helper';
import {
  assignWordIds,
  buildWordIndex,
} from '../../helpers/search/wordIndex.helper';
import type { Sql } from '../../types/database.type';
import type {
  BandCounts,
  EverydayNames,
  FoodFacets,
  FoodIndex,
  StoredFoodIndex,
} from '../../types/search.type';

interface IndexRow extends FoodFacets {
  words: string;
  everyday: string;
  offsets: Uint8Array;
  postings: Uint8Array;
}

const toBytes = (numbers: Uint32Array) => new Uint8Array(numbers.buffer);
// The copy begins on a four-byte boundary, which a blob need not.
const toNumbers = (bytes: Uint8Array) =>
  new Uint32Array(new Uint8Array(bytes).buffer);

/** Stores the index as one row. The band counts stand apart, so that launch need not read it. */
export async function writeFoodIndex(tx: Sql, index: StoredFoodIndex) {
  await tx.exec(`
    CREATE TABLE catalogue_index (
      words TEXT, offsets BLOB, postings BLOB,
      bands BLOB, "groups" BLOB, scopes BLOB, everyday TEXT
    );
    CREATE TABLE catalogue_band_counts (json TEXT NOT NULL);
  `);
  await tx.run('INSERT INTO catalogue_index VALUES (?, ?, ?, ?, ?, ?, ?)', [
    index.vocabulary.join(' '),
    toBytes(index.offsets),
    toBytes(index.postings),
    index.bands,
    index.groups,
    index.scopes,
    JSON.stringify(index.everyday),
  ]);
  const { counts } = applyFilters(index, [...index.bands.keys()], NO_FILTERS);
  await tx.run('INSERT INTO catalogue_band_counts VALUES (?)', [
    JSON.stringify(counts),
  ]);
}

export async function readFoodIndex(sql: Sql): Promise<FoodIndex> {
  const [row] = await sql.all<IndexRow>('SELECT * FROM catalogue_index');
  const vocabulary = row.words.split(' ');
  const everyday: EverydayNames[] = JSON.parse(row.everyday);
  return {
    ...row,
    size: row.bands.length,
    vocabulary,
    wordIds: assignWordIds(vocabulary),
    everyday,
    everydayWords: buildWordIndex(everyday.map(food => [food.plainName])),
    offsets: toNumbers(row.offsets),
    postings: toNumbers(row.postings),
  };
}

export async function readBandCounts(sql: Sql): Promise<BandCounts> {
  const [row] = await sql.all<{ json: string }>(
    'SELECT json FROM catalogue_band_counts',
  );
  return JSON.parse(row.json);
}
