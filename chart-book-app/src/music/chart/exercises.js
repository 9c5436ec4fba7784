import { FOUNDATIONS } from './exercises/foundations.js';
import { JAZZ_CHANGES } from './exercises/jazzChanges.js';
import { WIDER_HARMONY } from './exercises/widerHarmony.js';

function exerciseOf(group, [name, [title, styleId, key, tempo, bars, timeSig = '4/4']]) {
  const record = `Shedbook 1
Title: ${title}
Style: ${styleId}
Key: ${key}
Time: ${timeSig}
Tempo: ${tempo}
Repeats: 4
${bars.endsWith('}') ? bars : `${bars} Z`}`;
  // Settings and takes are stored under the id, so a name in the tables must never change.
  return { id: `exercise-${name}`, name, group, record };
}

/** The built-in charts, easiest first. */
export const EXERCISES = Object.entries({
  ...FOUNDATIONS,
  ...JAZZ_CHANGES,
  ...WIDER_HARMONY,
}).flatMap(([group, table]) => Object.entries(table).map((entry) => exerciseOf(group, entry)));

const BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

export const findExercise = (id) => BY_ID.get(id);
