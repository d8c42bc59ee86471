export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface CountdownPart {
  value: number;
  unit: "h" | "m" | "s";
}

/** Returns the two largest units of `remainingMs`. Units keep a countdown from reading as a clock time. */
export function splitCountdown(remainingMs: number): CountdownPart[] {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  const hours: CountdownPart = { value: Math.floor(totalSeconds / 3600), unit: "h" };
  const minutes: CountdownPart = { value: Math.floor(totalSeconds / 60) % 60, unit: "m" };
  const seconds: CountdownPart = { value: totalSeconds % 60, unit: "s" };
  if (hours.value > 0) return [hours, minutes];
  return minutes.value > 0 ? [minutes, seconds] : [seconds];
}

/** "2m 24s" */
export function formatCountdown(remainingMs: number): string {
  return splitCountdown(remainingMs)
    .map(({ value, unit }) => `${value}${unit}`)
    .join(" ");
}

/** The countdown for a screen reader. It changes once a minute, so it is not announced each second. */
export function describeCountdown(remainingMs: number): string {
  return remainingMs < MINUTE_MS ? "less than a minute" : `about ${formatMinutes(remainingMs)}`;
}

/** "7 min" or "1 h 5 min" */
export function formatMinutes(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hours = `${Math.floor(totalMinutes / 60)} h`;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${totalMinutes % 60} min`;
}

/** "3 s", "12 min", "5 h" or "2 d" */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s`;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return `${Math.floor(ageMs / DAY_MS)} d`;
}
