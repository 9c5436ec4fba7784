export const EXERCISES = [];

export const findExercise = (id) => EXERCISES.find((exercise) => exercise.id === id);
