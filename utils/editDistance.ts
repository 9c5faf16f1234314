/** The fewest insertions, deletions, substitutions and adjacent transpositions between two words. */
export function computeEditDistance(first: string, second: string): number {
  // `distances[row][column]` compares the first `row` and `column` letters of the two words.
  const distances: number[][] = [];
  const getDistance = (row: number, column: number): number => distances[row]?.[column] ?? Infinity;

  function computeCell(row: number, column: number): number {
    if (row === 0 || column === 0) return row + column;
    const isEqual = first[row - 1] === second[column - 1];
    const isTransposed =
      first[row - 1] === second[column - 2] && first[row - 2] === second[column - 1];
    return Math.min(
      getDistance(row - 1, column) + 1,
      getDistance(row, column - 1) + 1,
      getDistance(row - 1, column - 1) + (isEqual ? 0 : 1),
      isTransposed ? getDistance(row - 2, column - 2) + 1 : Infinity,
    );
  }

  for (let row = 0; row <= first.length; row += 1) {
    const cells: number[] = [];
    distances.push(cells);
    for (let column = 0; column <= second.length; column += 1) cells.push(computeCell(row, column));
  }
  return getDistance(first.length, second.length);
}
