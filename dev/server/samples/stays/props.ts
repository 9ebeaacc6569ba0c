import { shape, stroke } from "../svg";

// Pieces of scenery, as SVG on a 900 by 600 stage.

export const LIGHTS = {
  noon: {
    top: "#3fa9e0",
    horizon: "#d8f3f4",
    sun: "#fffbe6",
    water: "#18a9c4",
    far: "#8fc3d4",
    leaf: "#1d7a52",
    lawn: "#6cae57",
    pane: "#a9dbe8",
  },
  morning: {
    top: "#7cc0dd",
    horizon: "#ffe6bd",
    sun: "#fff6d6",
    water: "#35a9b5",
    far: "#a9b9c4",
    leaf: "#2c7550",
    lawn: "#85ad58",
    pane: "#ffe9bd",
  },
  sunset: {
    top: "#c9587c",
    horizon: "#ffc977",
    sun: "#fff0c2",
    water: "#2e8fa3",
    far: "#b9677a",
    leaf: "#24493f",
    lawn: "#587a45",
    pane: "#ffd58a",
  },
  dusk: {
    top: "#2a2b6b",
    horizon: "#f08f7c",
    sun: "#ffe3bd",
    water: "#287fa8",
    far: "#55447f",
    leaf: "#16333a",
    lawn: "#2f5544",
    pane: "#ffc96b",
  },
};
export type Light = (typeof LIGHTS)[keyof typeof LIGHTS];

export interface Decor {
  light: Light;
  wall: string;
  /** The two colours of its fabrics. */
  cloth: string;
  trim: string;
}

export const WOOD = "#9a6238";
export const LINEN = "#fbf4e8";

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
export const oval = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
export const at = (
  x: number,
  y: number,
  scale: number,
  ...parts: string[]
): string =>
  `<g transform="translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})">${parts.join("")}</g>`;
export const repeat = (
  count: number,
  draw: (index: number) => string,
): string => Array.from({ length: count }, (_, index) => draw(index)).join("");
/** The same number between 0 and 1 for a seed, so that a picture never changes. */
export const scatter = (seed: number): number =>
  Math.abs(Math.sin(seed * 12.9898 + 4) * 43758.5) % 1;

const turned = (degrees: number, part: string): string =>
  `<g transform="rotate(${degrees})">${part}</g>`;

export function definitions({ light, cloth, trim }: Decor): string {
  const fade = (id: string, from: string, to: string): string =>
    `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;
  return `<defs>
    ${fade("sky", light.top, light.horizon)}${fade("water", light.water, "#7fe0dc")}${fade("sea", light.horizon, light.water)}
    ${fade("pane", light.pane, "#e8a35c")}${fade("shade", "#2a120833", "#2a120800")}
    <radialGradient id="glow"><stop stop-color="#fff1c4cc"/><stop offset="1" stop-color="#fff1c400"/></radialGradient>
    <pattern id="wax" width="36" height="36" patternUnits="userSpaceOnUse">
      ${box(0, 0, 36, 36, trim)}${shape("M18 1L35 18L18 35L1 18Z", cloth)}${oval(18, 18, 7, 7, LINEN)}${oval(18, 18, 3, 3, "#2b1b17")}
    </pattern></defs>`;
}

export function sky({ sun }: Light, sunX: number, sunY: number): string {
  const cloud =
    box(0, 0, 170, 18, "#ffffff40", 9) + box(50, -18, 84, 18, "#ffffff40", 9);
  return [
    box(0, 0, 900, 420, "url(#sky)"),
    oval(sunX, sunY, 210, 210, "url(#glow)"),
    oval(sunX, sunY, 44, 44, sun),
    at(250, 96, 1, cloud),
    at(610, 62, 0.7, cloud),
  ].join("");
}

export function ripples(top: number, depth: number): string {
  return repeat(26, (index) =>
    box(
      scatter(index) * 860,
      top + scatter(index + 40) * depth,
      24 + scatter(index + 80) * 70,
      3,
      "#ffffff55",
      2,
    ),
  );
}

export function palm({ leaf }: Light): string {
  const frond = shape(
    "M0 0Q70-52 158 14L132 4L128 18L108-2L100 14L82-6L72 10L56-6L44 8L30-2Z",
    leaf,
  );
  const half = [-62, -30, 2, 36].map((angle) => turned(angle, frond)).join("");
  return (
    shape("M-11 0Q-6-170 34-310L44-308Q12-170 13 0Z", "#5d4030") +
    at(39, -310, 0.9, half) +
    at(39, -310, -0.85, half) +
    oval(38, -300, 13, 9, "#4a3020")
  );
}

export function bush({ leaf }: Light, blossom?: string): string {
  const leaves =
    oval(0, 0, 62, 36, leaf) +
    oval(-40, 12, 44, 26, leaf) +
    oval(44, 10, 46, 28, leaf) +
    oval(-8, -10, 36, 18, "#ffffff12");
  return (
    leaves +
    (blossom
      ? repeat(30, (index) =>
          oval(
            scatter(index) * 130 - 65,
            scatter(index + 31) * 44 - 26,
            5,
            4,
            blossom,
          ),
        )
      : "")
  );
}

export function pottedPlant(): string {
  const leaves = [-48, -24, 0, 22, 46].map((angle, index) =>
    turned(
      angle,
      shape(
        `M0 0Q-34-90 0-${index % 2 ? 190 : 150}Q34-90 0 0`,
        index % 2 ? "#2f8558" : "#1f6646",
      ),
    ),
  );
  return (
    oval(0, 2, 50, 8, "#00000026") +
    at(0, -54, 1, ...leaves) +
    shape("M-38-64H38L28 0H-28Z", "#c9764a") +
    box(-36, -48, 72, 7, LINEN)
  );
}

export function parasol({ cloth }: Decor): string {
  return [
    oval(10, 4, 110, 9, "#00000022"),
    stroke("M0 0V-130", LINEN, 5),
    shape("M-88-108Q0-186 88-108Z", cloth),
    shape("M-32-108Q0-186 32-108Z", LINEN),
    stroke(
      "M14-52L40-20H118M46-20V0M108-20V0M-104-52L-80-20H-16M-74-20V0M-24-20V0",
      WOOD,
      6,
    ),
    stroke("M20-56L44-27H116M-98-56L-76-27H-18", LINEN, 9),
  ].join("");
}

export function glazing(
  x: number,
  y: number,
  panes: number,
  height: number,
): string {
  return (
    box(x - 4, y - 4, panes * 46 + 4, height + 8, "#33282a") +
    repeat(
      panes,
      (index) =>
        box(x + index * 46, y, 42, height, "url(#pane)") +
        shape(`M${x + index * 46} ${y}h26l-26 ${height * 0.7}Z`, "#ffffff38"),
    )
  );
}

export function rattanLamp(): string {
  return (
    oval(0, 130, 150, 150, "url(#glow)") +
    stroke("M0 0V70", "#3a2a22", 3) +
    oval(0, 124, 13, 13, "#fffbe6") +
    shape("M-56 124Q-52 66 0 66T56 124Z", "#c8954f") +
    stroke(
      "M-34 122Q-30 76 0 68Q30 76 34 122M-12 122L0 68L12 122M-48 100H48",
      "#8f6130",
      2,
    )
  );
}
