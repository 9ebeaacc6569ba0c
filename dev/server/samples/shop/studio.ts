import sharp from "sharp";
import { shape, stroke } from "../svg";
import type { Garment } from "./garments";
import { FABRICS } from "./prints";

const VIEWS = { whole: "0 0 800 1000", closeUp: "200 270 400 500" };

/** Stacked strokes look like a blur, and are drawn many times faster. */
const soft = (path: string, width: number): string =>
  [1, 0.85, 0.7, 0.55, 0.4, 0.25, 0.1]
    .map((share) => stroke(path, "#00000006", width * share))
    .join("");

function stage(
  { outline, fabric, details, folds, extras = "" }: Garment,
  backdrop: string,
  view: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000" viewBox="${view}">
    <defs>${FABRICS}
      <radialGradient id="spot" cy=".4" r=".75"><stop stop-color="#fff" stop-opacity=".35"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
      <linearGradient id="light" y2=".6"><stop stop-color="#fff" stop-opacity=".14"/><stop offset=".5" stop-color="#888" stop-opacity="0"/><stop offset="1" stop-opacity=".18"/></linearGradient>
      <clipPath id="cut"><path d="${outline}"/></clipPath>
    </defs>
    <rect width="800" height="1000" fill="${backdrop}"/><rect width="800" height="1000" fill="url(#spot)"/>
    <g transform="translate(10 18)">${soft(outline, 64)}${shape(outline, "#0001")}</g>
    ${shape(outline, fabric)}
    <g clip-path="url(#cut)">${details}${soft(folds, 40)}${soft(outline, 44)}${shape(outline, "url(#weave)")}${shape(outline, "url(#light)")}</g>
    ${extras}
  </svg>`;
}

/** A garment's product photos, as JPEG. */
export function photograph(
  garment: Garment,
  backdrop: string,
): Promise<Buffer[]> {
  return Promise.all(
    Object.values(VIEWS).map((view) =>
      sharp(Buffer.from(stage(garment, backdrop, view)))
        .jpeg({ quality: 95 })
        .toBuffer(),
    ),
  );
}
