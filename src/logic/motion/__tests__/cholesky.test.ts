import {
  factorizeMatrix,
  multiplySymmetric,
  substituteBackward,
  substituteForward,
} from '../cholesky';

const LOWER = [[2], [1, 3], [-1, 2, 1]];

it('factorizes a positive definite matrix', () => {
  const matrix = [
    [4, 2, -2],
    [2, 10, 5],
    [-2, 5, 6],
  ];

  expect(factorizeMatrix(matrix)).toEqual(LOWER);
});

it('solves a lower triangular system', () => {
  expect(substituteForward(LOWER, [2, 7, 6])).toEqual([1, 2, 3]);
});

it('solves the transposed system', () => {
  expect(substituteBackward(LOWER, [1, 12, 3])).toEqual([1, 2, 3]);
});

it('multiplies by a symmetric matrix that is given by its lower triangle', () => {
  expect(multiplySymmetric([[1], [2, 3]], [10, 100])).toEqual([1 * 10 + 2 * 100, 2 * 10 + 3 * 100]);
});
