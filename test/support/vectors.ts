import vectors from '../fixtures/vectors.json';

/** Splits a section of the reference vectors by whether it has a result. */
export function loadVectors(section) {
  return {
    accepted: vectors[section].filter(({expected}) => !expected.rejected),
    rejected: vectors[section].filter(({expected}) => expected.rejected),
  };
}

export function expectRelativelyClose(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(
    Math.abs(expected) * 1e-9,
  );
}
