import fc from 'fast-check';
import {
  calculateOperatingPoint,
  ratePair,
  roundPairToE24,
  sizeFromR1,
  sizeFromTotal,
} from '../../src/calculators/divider';
import {findBestPair, suggestPairs} from '../../src/calculators/dividerPairs';
import {formatValue} from '../../src/calculators/formatValue';
import {readInput} from '../../src/calculators/readInput';
import {expectRelativelyClose, loadVectors} from '../support/vectors';

const {accepted, rejected} = loadVectors('divider');

function sizeResistors(input) {
  return input.mode === 'sizeFromR1'
    ? sizeFromR1(input, input.r1)
    : sizeFromTotal(input, input.totalResistance);
}

function expectQuantity(value, unit, expected) {
  expectRelativelyClose(value, expected.value);
  expect(formatValue(value, unit, 'en')).toBe(expected.text);
}

function createStock(...values) {
  return values.map(value => ({value, quantity: 10}));
}

test.each(accepted.filter(({input}) => input.mode === 'output'))(
  '$id computes the output',
  ({input, expected}) => {
    expectQuantity(
      calculateOperatingPoint(input.vin, input).vout,
      'V',
      expected.vout,
    );
  },
);

test.each(accepted.filter(({input}) => input.mode !== 'output'))(
  '$id sizes the resistors and rounds them to E24',
  ({input, expected}) => {
    const ideal = sizeResistors(input);
    const rounded = roundPairToE24(input, ideal);

    expectQuantity(ideal.r1, 'Ω', expected.r1);
    expectQuantity(ideal.r2, 'Ω', expected.r2);
    expectQuantity(rounded.r1, 'Ω', expected.r1E24);
    expectQuantity(rounded.r2, 'Ω', expected.r2E24);
    expectQuantity(rounded.vout, 'V', expected.voutE24);
    expect(rounded.errorPct).toBeCloseTo(expected.errorPct, 9);
  },
);

test.each(
  rejected.filter(({expected}) => expected.reason === 'outputNotBelowInput'),
)('$id has no result', ({input}) => {
  expect(sizeResistors(input)).toBeNull();
});

test.each(rejected.filter(({expected}) => expected.reason === 'notPositive'))(
  '$id has a refused field',
  ({input}) => {
    const problems = Object.values(input).map(
      value => readInput(String(value), 'V').problem,
    );

    expect(problems).toContain('notPositive');
  },
);

test.each([sizeFromR1, sizeFromTotal])(
  '%p and then computing the output returns the target',
  size => {
    const ratios = fc.double({min: 0.001, max: 0.999, noNaN: true});
    const magnitudes = fc.double({min: 0.01, max: 1e7, noNaN: true});
    fc.assert(
      fc.property(magnitudes, ratios, magnitudes, (vin, ratio, resistance) => {
        const pair = size({vin, vout: vin * ratio}, resistance);
        expectRelativelyClose(
          calculateOperatingPoint(vin, pair).vout,
          vin * ratio,
        );
      }),
    );
  },
);

test('computes the current and the power in each resistor', () => {
  expect(calculateOperatingPoint(12, {r1: 4, r2: 2})).toEqual({
    vout: 4,
    current: 2,
    r1Power: 16,
    r2Power: 8,
  });
});

describe('suggested pairs', () => {
  const target = {vin: 12, vout: 3.3};
  const ideal = sizeFromTotal(target, 10_000);
  const half = {vin: 10, vout: 5};

  test('adds the E24 pair with a smaller error than the rounded one', () => {
    expect(suggestPairs(target, ideal, [])).toMatchObject([
      {source: 'nearestE24', r1: 7500, r2: 2700},
      {
        source: 'bestE24',
        r1: 6200,
        r2: 2400,
        errorPct: expect.closeTo(1.48, 2),
      },
    ]);
  });

  test('adds no E24 pair when the rounded one is exact', () => {
    expect(suggestPairs(half, {r1: 1000, r2: 1000}, [])).toHaveLength(1);
  });

  test('prefers a stock pair near the total to an exact one far from it', () => {
    const pairs = suggestPairs(
      target,
      ideal,
      createStock(330, 870, 2700, 6800),
    );

    expect(pairs.at(-1)).toMatchObject({source: 'stock', r1: 6800, r2: 2700});
  });

  test('marks a stock pair with a distant total', () => {
    const pairs = suggestPairs(target, ideal, createStock(330, 870));

    expect(pairs.at(-1)).toMatchObject({
      source: 'stockOtherTotal',
      r1: 870,
      r2: 330,
    });
  });

  test.each([
    [1, null],
    [2, expect.objectContaining({r1: 1000, r2: 1000})],
  ])(
    'with %d in stock, one value serves as both only if there are two',
    (quantity, expected) => {
      expect(findBestPair([{value: 1000, quantity}], half, 2000, 0.25)).toEqual(
        expected,
      );
    },
  );

  test('finds the same smallest error as trying every pair', () => {
    const stocks = fc.uniqueArray(
      fc.record({
        value: fc.integer({min: 1, max: 150}),
        quantity: fc.integer({min: 1, max: 2}),
      }),
      {selector: entry => entry.value, maxLength: 25, size: 'max'},
    );
    fc.assert(
      fc.property(stocks, fc.integer({min: 1, max: 99}), (stock, vout) => {
        const values = [...stock].sort(
          (first, second) => first.value - second.value,
        );
        const errors = values.flatMap(first =>
          values
            .filter(
              second =>
                (first !== second || first.quantity > 1) &&
                Math.abs(first.value + second.value - 100) <= 25,
            )
            .map(second =>
              Math.abs(
                ratePair({vin: 100, vout}, {r1: first.value, r2: second.value})
                  .errorPct,
              ),
            ),
        );

        const best = findBestPair(values, {vin: 100, vout}, 100, 0.25);

        expect(Math.abs(best?.errorPct ?? Infinity)).toBeCloseTo(
          Math.min(...errors),
          6,
        );
      }),
    );
  });
});
