export const MEGABYTE = 1024 * 1024;

/** Past one of these, the answer is a refusal that names it. docs/limits.md lists them. */
export const LIMITS = {
  importBytes: 20 * MEGABYTE,
  importSongs: 20000,
  writtenMeasures: 1000,
  chordsInMeasure: 64,
  playedMeasures: 5000,
  audioExportSeconds: 2 * 60 * 60,
  takeSeconds: 60 * 60,
  songBackupBytes: 32 * MEGABYTE,
  recordingUploadBytes: 400 * MEGABYTE,
  bookFileBytes: 200 * MEGABYTE,
  titleLength: 100,
  playlistNameLength: 60,
};

/** What the controls offer. An imported value outside its range is brought to the nearest end. */
export const RANGES = {
  tempo: { min: 40, max: 300 },
  repeats: { min: 1, max: 99 },
  volume: { min: 0, max: 100 },
  tempoStep: { min: 1, max: 20 },
  practiceEvery: { min: 1, max: 16 },
  capo: { min: 0, max: 11 },
};

export const clamp = (value, { min, max }) => Math.min(max, Math.max(min, value));
