/** Cuts a list into runs of neighbours that have the same key. */
export function runsOf<Row, Key>(
  rows: readonly Row[],
  keyOf: (row: Row) => Key,
): { key: Key; rows: Row[] }[] {
  const runs: { key: Key; rows: Row[] }[] = [];
  for (const row of rows) {
    const key = keyOf(row);
    const run = runs.at(-1);
    if (run?.key === key) run.rows.push(row);
    else runs.push({ key, rows: [row] });
  }
  return runs;
}
