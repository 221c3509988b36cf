import {
  applyFilters,
  NO_FILTERS,
} from '../../helpers/search/foodFilter.helper';
import { numberWords } from '../../helpers/search/wordIndex.helper';
import type { Sql } from '../../types/database.type';
import type {
  BandCounts,
  FoodFacets,
  FoodIndex,
} from '../../types/search.type';

interface IndexRow extends FoodFacets {
  words: string;
  everyday: string;
  starts: Uint8Array;
  places: Uint8Array;
}

const toBytes = (numbers: Uint32Array) => new Uint8Array(numbers.buffer);
// The copy starts on a four-byte boundary, which a blob need not.
const toNumbers = (bytes: Uint8Array) =>
  new Uint32Array(new Uint8Array(bytes).buffer);

/** Stores the index as one row. The band counts stand apart, so that launch need not read it. */
export async function writeFoodIndex(tx: Sql, index: FoodIndex) {
  await tx.exec(`
    CREATE TABLE catalogue_index (
      words TEXT, starts BLOB, places BLOB,
      bands BLOB, "groups" BLOB, scopes BLOB, everyday TEXT
    );
    CREATE TABLE catalogue_band_counts (json TEXT NOT NULL);
  `);
  await tx.run('INSERT INTO catalogue_index VALUES (?, ?, ?, ?, ?, ?, ?)', [
    [...index.words.keys()].join(' '),
    toBytes(index.starts),
    toBytes(index.places),
    index.bands,
    index.groups,
    index.scopes,
    JSON.stringify(index.everyday),
  ]);
  const { counts } = applyFilters(
    index,
    new Uint8Array(index.size).fill(1),
    NO_FILTERS,
  );
  await tx.run('INSERT INTO catalogue_band_counts VALUES (?)', [
    JSON.stringify(counts),
  ]);
}

export async function readFoodIndex(sql: Sql): Promise<FoodIndex> {
  const [row] = await sql.all<IndexRow>('SELECT * FROM catalogue_index');
  return {
    ...row,
    size: row.bands.length,
    words: numberWords(row.words.split(' ')),
    everyday: JSON.parse(row.everyday),
    starts: toNumbers(row.starts),
    places: toNumbers(row.places),
  };
}

export async function readBandCounts(sql: Sql): Promise<BandCounts> {
  const [row] = await sql.all<{ json: string }>(
    'SELECT json FROM catalogue_band_counts',
  );
  return JSON.parse(row.json);
}
