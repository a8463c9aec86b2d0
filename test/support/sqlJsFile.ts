import initSqlJs, { type Database } from 'sql.js';
import type { DatabaseFile, SqlConnection, SqlParams } from '@/src/ports/database';

const engine = initSqlJs();

/** Real SQLite in memory. Its content outlives a connection, as a file's does. */
export function createSqlJsFile(bytes?: Uint8Array) {
  let db: Database | undefined;

  const file = {
    /** Sees each statement before it runs, and may throw to make it fail. */
    beforeStatement: (_sql: string) => {},
    timesSetAside: 0,
    bytes: () => db?.export() ?? bytes ?? new Uint8Array(),
    dispose: () => db?.close(),

    async connect(): Promise<SqlConnection> {
      const open = (db ??= new (await engine).Database(bytes));
      async function all<Row>(sql: string, params?: SqlParams) {
        file.beforeStatement(sql);
        const [{ columns, values } = { columns: [], values: [] }] = open.exec(sql, params);
        return values.map(
          (row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])) as Row,
        );
      }
      return {
        execAsync: async (sql) => void (await all(sql)),
        runAsync: all,
        getAllAsync: all,
        async withTransactionAsync(task) {
          await all('BEGIN');
          try {
            await task();
            await all('COMMIT');
          } catch (error) {
            open.exec('ROLLBACK');
            throw error;
          }
        },
        closeAsync: async () => {},
      };
    },

    async setAside() {
      file.timesSetAside += 1;
      db = bytes = undefined;
    },
  };
  return file satisfies DatabaseFile;
}
