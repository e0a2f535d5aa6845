/** India has one time zone and no daylight saving time. */
const INDIA_OFFSET_MS = 330 * 60_000;

/** Returns India's date and time at `time`, without an offset: "2027-01-09T12:00". */
export function getIndiaDateTime(time: number): string {
  return new Date(time + INDIA_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** Returns India's date at `time`, whatever the phone's time zone: "2027-01-09". */
export function getIndiaDate(time: number): string {
  return getIndiaDateTime(time).slice(0, 'YYYY-MM-DD'.length);
}
