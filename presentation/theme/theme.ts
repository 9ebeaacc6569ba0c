import palette from "./palette.json";

export { palette };
export type Color = keyof typeof palette;

/** What a status means, whichever feature it belongs to. */
export type Tone =
  "success" | "waiting" | "failure" | "progress" | "accent" | "body";

/** The colour, faint, as a ground for text or an icon in that colour. */
export function tintOf(color: Color): { backgroundColor: string } {
  return { backgroundColor: `${palette[color]}1f` };
}
