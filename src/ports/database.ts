export type SqlParams = Record<`$${string}`, string | number>;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlParams): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlParams): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  connect(): Promise<SqlConnection>;
  /** Renames the closed file, so that the next connection makes a new one. */
  setAside(): Promise<void>;
}
