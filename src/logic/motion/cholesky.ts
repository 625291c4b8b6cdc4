export type Matrix = readonly (readonly number[])[];

/** Sums over the indexes of `left`, so `right` may be longer. */
export function computeDotProduct(left: readonly number[], right: readonly number[]): number {
  let product = 0;
  for (let index = 0; index < left.length; index++) product += left[index] * right[index];
  return product;
}

/** Solves L x = `values`. */
export function substituteForward(lower: Matrix, values: readonly number[]): number[] {
  const solution: number[] = [];
  lower.forEach((row, index) => {
    solution.push((values[index] - computeDotProduct(solution, row)) / row[index]);
  });
  return solution;
}

/** Solves Lᵀ x = `values`. */
export function substituteBackward(lower: Matrix, values: readonly number[]): number[] {
  const solution = [...values];
  for (let index = lower.length - 1; index >= 0; index--) {
    const row = lower[index];
    solution[index] /= row[index];
    for (let column = 0; column < index; column++) {
      solution[column] -= row[column] * solution[index];
    }
  }
  return solution;
}

/** Returns the rows of the lower triangular L for which L Lᵀ is the positive definite `matrix`. */
export function factorizeMatrix(matrix: Matrix): Matrix {
  const lower: number[][] = [];
  matrix.forEach((matrixRow, index) => {
    const row = substituteForward(lower, matrixRow);
    row.push(Math.sqrt(matrixRow[index] - computeDotProduct(row, row)));
    lower.push(row);
  });
  return lower;
}
