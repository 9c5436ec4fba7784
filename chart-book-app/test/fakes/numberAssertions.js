import assert from 'node:assert/strict';

export function assertAbove(actual, minimum, label = 'value') {
  assert.ok(actual > minimum, `Expected ${label} to be above ${minimum}, but it is ${actual}`);
}

export function assertBelow(actual, maximum, label = 'value') {
  assert.ok(actual < maximum, `Expected ${label} to be below ${maximum}, but it is ${actual}`);
}

export function assertWithin(actual, expected, tolerance, label) {
  assertAbove(actual, expected - tolerance, label);
  assertBelow(actual, expected + tolerance, label);
}
