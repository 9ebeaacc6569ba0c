/** The only source of time for business rules. SQL takes it as a value, never `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
