export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  credentialBytes: 4 * 1024,
  songBackupBytes: 32 * MEGABYTE,
  storedBookBytes: 64 * MEGABYTE,
  recordingUploadBytes: 400 * MEGABYTE,
  shortestPassword: 8,
  longestPassword: 200,
};

export const describeSize = (bytes) =>
  bytes % MEGABYTE ? `${bytes / 1024} kB` : `${bytes / MEGABYTE} MB`;
