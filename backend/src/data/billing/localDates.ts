/** The parameters of `buildLocalDateCondition`. */
export interface LocalDateBounds {
  companyId: string;
  companyTimeZone: string;
  /** Inclusive `YYYY-MM-DD` dates. */
  from: string;
  to: string;
  /** JSON objects: the instants at which those dates start and end, by time zone. */
  startsByTimeZone: string;
  endsByTimeZone: string;
}

export const PERSON_TIME_ZONE = 'coalesce(users.time_zone, @companyTimeZone)';

/** Returns a condition: `instantColumn` lies within the dates, in the time zone of the joined `users` row. */
export function buildLocalDateCondition(instantColumn: string): string {
  // The first two bounds hold in every zone. They let an index skip the other dates.
  return `${instantColumn} >= date(@from, '-1 day') AND ${instantColumn} < date(@to, '+2 days')
    AND ${instantColumn} >= (@startsByTimeZone ->> ${PERSON_TIME_ZONE})
    AND ${instantColumn} < (@endsByTimeZone ->> ${PERSON_TIME_ZONE})`;
}

/** Returns a condition: `instantColumn` is not after the date `to`, in the time zone of `userIdColumn`. */
export function buildLastDateCondition(instantColumn: string, userIdColumn: string): string {
  // The first bound holds in every zone, and saves most rows the lookup of their person.
  return `(${instantColumn} < date(@to, '-1 day') OR ${instantColumn} < (
    SELECT @endsByTimeZone ->> ${PERSON_TIME_ZONE} FROM users WHERE users.id = ${userIdColumn}))`;
}
