import { shape, stroke } from "../svg";

/** Fabrics, as SVG patterns to be used as `url(#name)`. */
export const FABRICS = `
  <pattern id="bogolan" width="64" height="132" patternUnits="userSpaceOnUse">
    <rect width="64" height="132" fill="#221a15"/><rect y="88" width="64" height="30" fill="#b5651d"/>
    <g fill="none" stroke="#f1e6d0" stroke-width="4">
      <path d="M-16 26 0 8l16 18L32 8l16 18L64 8l16 18M0 38h64M0 80h64M0 126h64M16 47l12 12-12 12L4 59zM41 59h14M48 52v14"/>
    </g>
    <g fill="#221a15"><circle cx="16" cy="103" r="5"/><circle cx="48" cy="103" r="5"/></g>
  </pattern>
  <pattern id="wax" width="120" height="120" patternUnits="userSpaceOnUse">
    <rect width="120" height="120" fill="#0d5c63"/>
    ${["0 0", "120 0", "0 120", "120 120", "60 60"]
      .map(
        (centre, index) => `<g transform="translate(${centre})">
          <circle r="37" fill="${index < 4 ? "#f6b41b" : "#e8532b"}" stroke="#10222a" stroke-width="3"/>
          <circle r="26" fill="none" stroke="#10222a" stroke-width="12" stroke-dasharray="3 7.2"/>
          <circle r="14" fill="#fbf1dc"/><circle r="6" fill="#10222a"/></g>`,
      )
      .join("")}
  </pattern>
  <pattern id="baoule" width="72" height="60" patternUnits="userSpaceOnUse">
    <rect width="72" height="60" fill="#1b2a5c"/><rect x="42" width="20" height="60" fill="#5f86c9"/>
    <path d="M38 0v60M66 0v60" stroke="#f3eee2" stroke-width="2"/>
    <path d="M8 6v24M13 2v30M18 8v26M23 3v27M28 7v22M49 36v18M55 33v24" stroke="#f3eee2" stroke-width="3"/>
  </pattern>
  <pattern id="chevrons" width="80" height="44" patternUnits="userSpaceOnUse">
    <rect width="80" height="44" fill="#f47a12"/>
    <path d="M-40 34 0 10l40 24 40-24 40 24" fill="none" stroke="#e2640a" stroke-width="12"/>
  </pattern>
  <pattern id="weave" width="4" height="4" patternUnits="userSpaceOnUse">
    <path d="M0 4 4 0" stroke="#000" stroke-opacity=".09"/>
  </pattern>`;

export const placed = (
  x: number,
  y: number,
  scale: number,
  art: string,
): string => `<g transform="translate(${x} ${y}) scale(${scale})">${art}</g>`;

// Drawn on a grid of 6 by 10, so that the pictures need no installed font.
const LETTERS: Record<string, string> = {
  A: "M0 10V2l2-2h2l2 2v8M0 6h6",
  B: "M0 0h4l1.5 1.5v2L4 5l2 1.5v2L4.5 10H0zM0 5h4",
  D: "M0 0h4l2 2v6l-2 2H0z",
  I: "M3 0v10M1 0h4M1 10h4",
  J: "M6 0v8l-2 2H2L0 8",
  N: "M0 10V0l6 10V0",
  O: "M2 0h2l2 2v6l-2 2H2L0 8V2z",
  P: "M0 10V0h4l2 2v2L4 6H0",
  Y: "M0 0v2l3 4 3-4V0M3 6v4",
  2: "M0 2l2-2h2l2 2v2L0 8v2h6",
  5: "M6 0H0v4h4l2 2v2l-2 2H0",
};

/** Centred on the origin, like every print below. */
export function word(text: string, colour: string, weight = 2): string {
  return [...text]
    .map((letter, index) =>
      placed(
        index * 9.5 - (text.length * 9.5 - 3.5) / 2,
        -5,
        1,
        stroke(LETTERS[letter] ?? "", colour, weight),
      ),
    )
    .join("");
}

export const patch = (text: string, colour: string, edge: string): string =>
  word(text, edge, 3.4) + word(text, colour);

export const roofMark = (colour: string): string =>
  `${stroke("M-30-6 0-30 30-6M-20 12q20 26 40 0", colour, 8)}<circle r="8" fill="${colour}"/>`;

/** The sun going down behind Cocody's cable-stayed bridge. */
export function lagoonSunset(sun: string, ground: string): string {
  const cables = [-84, -60, -36, -12, 62, 84]
    .map((x) => `M26-62 ${x} 22`)
    .join("");
  return `<circle r="100" fill="${sun}"/>
    ${stroke(cables, ground, 2.5)}${stroke("M-100 24h200M16 24 28-72", ground, 8)}
    ${stroke("M-100 46h200", ground, 7)}${stroke("M-100 66h200M-100 86h200", ground, 10)}`;
}

export function elephant(colour: string, ears: string, ground: string): string {
  const half = `${shape("M34-58 92-76l30 44-22 72-42 20-18-44z", ears)}
    ${shape("M-1-72h24l20 30-6 56-19 26-4 72H-1z", colour)}
    ${shape("M34 28q2 34 22 56-30-10-32-42z", colour)}
    ${stroke("M18-16l12-5M0 50h10M0 68h9M0 86h8", ground, 5)}`;
  return `${half}<g transform="scale(-1 1)">${half}</g>`;
}
