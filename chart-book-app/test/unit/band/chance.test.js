import fc from 'fast-check';
import assert from 'node:assert/strict';
import test from 'node:test';
import { chanceFrom, createBalancedChoice } from '../../../src/music/band/chance.js';

test('the count of a balanced choice stays within one of its expected value', () => {
  const rateArbitrary = fc.nat(100).map((percent) => percent / 100);
  const property = fc.property(rateArbitrary, fc.nat(), (rate, seed) => {
    const random = chanceFrom(seed);
    const choice = createBalancedChoice();
    let yesCount = 0;
    for (let drawCount = 1; drawCount <= 50; drawCount++) {
      const isYes = choice.propose(rate, random);
      choice.record(rate, isYes);
      if (isYes) yesCount++;
      assert.ok(Math.abs(yesCount - rate * drawCount) <= 1);
    }
  });
  fc.assert(property, { seed: 1 });
});
