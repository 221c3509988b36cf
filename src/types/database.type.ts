export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Sql {
  /** Runs several statements, without parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives the number of rows it changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Sql {
  /** All or nothing. Inside, use only `tx`: the database itself waits for the transaction to end. */
  transaction<T>(work: (tx: Sql) => Promise<T>): Promise<T>;
}
