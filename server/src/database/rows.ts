/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected the statement to return a row, but it returned 0 rows');
  }
  return row;
}
