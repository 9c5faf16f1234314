/** The instant of `clockTime` (`HH:mm`) on the local date of `dayMs`, plus `dayOffset` days. */
export function getClockTimeOnDay(clockTime: string, dayMs: number, dayOffset = 0): number {
  const day = new Date(dayMs);
  const hour = Number(clockTime.slice(0, 2));
  const minute = Number(clockTime.slice(3));
  const dayOfMonth = day.getDate() + dayOffset;
  return new Date(day.getFullYear(), day.getMonth(), dayOfMonth, hour, minute).getTime();
}

/** The first instant later than `afterMs` at which the local clock reads `clockTime`. */
export function getNextClockTime(clockTime: string, afterMs: number): number {
  const sameDayMs = getClockTimeOnDay(clockTime, afterMs);
  return sameDayMs > afterMs ? sameDayMs : getClockTimeOnDay(clockTime, afterMs, 1);
}

/** The last instant up to `timeMs` at which the local clock read `clockTime`. */
export function getPreviousClockTime(clockTime: string, timeMs: number): number {
  const sameDayMs = getClockTimeOnDay(clockTime, timeMs);
  return sameDayMs <= timeMs ? sameDayMs : getClockTimeOnDay(clockTime, timeMs, -1);
}
