export type Matrix = readonly (readonly number[])[];

export function computeDotProduct(left: readonly number[], right: readonly number[]): number {
  let product = 0;
  for (let index = 0; index < left.length; index++) product += left[index] * right[index];
  return product;
}

/** Returns the product of a symmetric matrix, given by its lower triangle, and `values`. */
export function multiplySymmetric(lower: Matrix, values: readonly number[]): number[] {
  return lower.map((row, index) => {
    let product = computeDotProduct(row, values);
    for (let rowIndex = index + 1; rowIndex < lower.length; rowIndex++) {
      product += lower[rowIndex][index] * values[rowIndex];
    }
    return product;
  });
}

/** Solves L x = `values`. */
export function substituteForward(lower: Matrix, values: readonly number[]): number[] {
  const solution = [...values];
  for (let index = 0; index < lower.length; index++) {
    const row = lower[index];
    let remainder = values[index];
    for (let column = 0; column < index; column++) remainder -= row[column] * solution[column];
    solution[index] = remainder / row[index];
  }
  return solution;
}

/** Solves Lᵀ x = `values`. */
export function substituteBackward(lower: Matrix, values: readonly number[]): number[] {
  const solution = [...values];
  for (let index = lower.length - 1; index >= 0; index--) {
    let remainder = values[index];
    for (let rowIndex = lower.length - 1; rowIndex > index; rowIndex--) {
      remainder -= lower[rowIndex][index] * solution[rowIndex];
    }
    solution[index] = remainder / lower[index][index];
  }
  return solution;
}

/**
 * Returns the rows of the lower triangular L for which L Lᵀ is the positive definite `matrix`.
 * Reads only the lower triangle of `matrix`.
 */
export function factorizeMatrix(matrix: Matrix): Matrix {
  const lower: number[][] = [];
  matrix.forEach((matrixRow, index) => {
    const row = substituteForward(lower, matrixRow.slice(0, index));
    row.push(Math.sqrt(matrixRow[index] - computeDotProduct(row, row)));
    lower.push(row);
  });
  return lower;
}
