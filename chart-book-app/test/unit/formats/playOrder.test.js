import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { playOrder } from '../../../src/music/chart/playOrder.js';
import { LIMITS } from '../../../src/music/limits.js';
import { parseForumChart } from '../../fakes/forumLinks.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

function getPlayedRoots(chartTokens, options) {
  const song = parseForumChart(chartTokens);
  return playOrder(song, options)
    .map((index) => song.measures[index].chords[0].root)
    .join('');
}

const LAST_PASS_CASES = [
  ['a repeat is played twice', '{C   |G   }F   Z', 'CGCGF'],
  ['a count is the total number of passes', '[A   {B   |C  <3x> }D   Z', 'ABCBCBCD'],
  ['a repeat with no start returns to the first bar', '[A   |B   }C   Z', 'ABABC'],
  ['three endings are taken in order', '{A   |N1B   }|N2C   }|N3D   Z', 'ABACAD'],
  ['a first ending with no second is skipped', '{A   |N1B   }C   Z', 'ABAC'],
  [
    'a jump waits for the next closing line',
    '[A   |B  <Fine> ][C <D.C. al Fine>  |D   ]',
    'ABCDAB',
  ],
  ['a jump selects an ending', '{A   |N1B   }|N2C  <Fine> ][D  <D.C. al 2nd End.> ]', 'ABACDAC'],
  [
    'a jump reaches a distant ending',
    '{A   |N1B   }|N2C   ][D  <D.C. al 3rd End.> ]|N3E   Z',
    'ABACDAE',
  ],
  ['D.C. al Coda leaves at the coda sign', '[T44C   |F  Q |G7  <D.C. al Coda> ][QA-   Z', 'CFGCFA'],
  ['D.S. returns to the segno', '[A   |SB   |C  Q |D  <D.S. al Coda> ][QE   Z', 'ABCDBCE'],
  ['the last pass takes an outro coda', '[A   |B  Q |C   Z    [QD   Z', 'ABD'],
  ['the last pass stops at END', '[A   |UB   |C   Z', 'AB'],
  ['a text that is not a command is only shown', '[A   |B  <D.C. on cue> Z', 'AB'],
];
for (const [name, chartTokens, expected] of LAST_PASS_CASES) {
  test(name, () => assert.equal(getPlayedRoots(chartTokens), expected));
}

test('an earlier pass ends before an outro coda', () => {
  assert.equal(getPlayedRoots('[A   |B  Q |C   Z    [QD   Z', { isLastPass: false }), 'ABC');
});

test('a loop ignores repeat signs', () => {
  const loop = { startMeasure: 1, endMeasure: 2 };
  assert.equal(getPlayedRoots('{A   |B   }C   |D   Z', { loop }), 'BC');
});

test('any combination of signs gives a bounded list of valid indexes', () => {
  fc.assert(
    fc.property(songArbitrary, fc.boolean(), (song, isLastPass) => {
      const order = playOrder(song, { isLastPass });
      assert.ok(order.length <= LIMITS.playedMeasures + 1);
      assert.ok(order.every((index) => index in song.measures));
    }),
    { seed: 2, numRuns: 200 }
  );
});
