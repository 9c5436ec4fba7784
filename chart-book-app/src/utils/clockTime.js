const twoDigits = (number) => String(number).padStart(2, '0');

/** Seconds as `3:07`, or from an hour up as `1:03:07`. */
export function clockTime(totalSeconds) {
  const seconds = twoDigits(Math.floor(totalSeconds % 60));
  const minutes = Math.floor(totalSeconds / 60);
  if (minutes < 60) return `${minutes}:${seconds}`;
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${seconds}`;
}
