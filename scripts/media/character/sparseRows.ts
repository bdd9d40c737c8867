/** Returns the offset of each row in `rows.flat()`, followed by the total length. */
export function computeRowStarts(rows: unknown[][]): Uint32Array {
  const starts = new Uint32Array(rows.length + 1);
  rows.forEach((row, index) => (starts[index + 1] = starts[index] + row.length));
  return starts;
}
