/** Throttling and Meta's own faults. Throttling comes as HTTP 400, so only the code tells. */
const TEMPORARY_CODES = [4, 80007, 130429, 131000, 131016, 131048, 131056];

export function isTemporary(code: number | undefined): boolean {
  return code !== undefined && TEMPORARY_CODES.includes(code);
}
