let offsetMs = 0;

export function noteServerTime(instant: string): void {
  offsetMs = Date.parse(instant) - Date.now();
}

/** A phone's clock can be wrong, so deadlines and countdowns use the server's. */
export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}
