import { shape, stroke } from "../svg";
import {} from "./prints";

/** Drawn on a canvas of 800 by 1,000. */
export interface Garment {
  outline: string;
  fabric: string;
  /** Panels, prints and seams, cut to the outline. */
  details: string;
  /** Where the cloth falls into shadow. */
  folds: string;
  /** Straps and laces, which may pass the outline. */
  extras?: string;
}

const mirrored = (art: string): string =>
  `${art}<g transform="matrix(-1 0 0 1 800 0)">${art}</g>`;
const seam = (path: string): string => stroke(path, "#00000040", 3);
const stitch = (path: string): string =>
  `<g stroke-dasharray="5 6">${stroke(path, "#8888", 1.6)}</g>`;
const ribbing = (path: string, colour: string, width: number): string =>
  `<g fill="none" stroke-width="${width}"><path d="${path}" stroke="${colour}"/><path d="${path}" stroke="#0003" stroke-dasharray="2 6"/></g>`;
const buttons = (from: number, colour: string): string =>
  [0, 1, 2, 3, 4]
    .map(
      (step) =>
        `<circle cx="400" cy="${from + step * 92}" r="8" fill="${colour}" stroke="#0006" stroke-width="2"/>`,
    )
    .join("");

const SHORT_SLEEVED =
  "M325 222q75 22 150 0l122 44q22 9 36 34l88 160-112 58-42-70q-6 190 6 372-173 18-346 0 12-182 6-372l-42 70-112-58 88-160q14-25 36-34z";
const SHORT_SLEEVED_FOLDS =
  "M236 450q-8-70 4-130M564 450q8-70-4-130M272 560q22 130 4 250M520 600q-14 110 8 210M400 730l-14 90";
const LONG_SLEEVED =
  "M330 250h140l112 40q40 16 56 70 52 190 62 370l-14 26v50l-72 6-8-50-16-22-22-230 4 250-12 22v50H240v-50l-12-22 4-250-22 230-16 22-8 50-72-6v-50l-14-26q10-180 62-370 16-54 56-70z";
const LONG_SLEEVED_FOLDS =
  "M232 520q-4-90 10-150M568 520q4-90-10-150M140 580l56 30M660 580l-56 30M124 690l56 18M676 690l-56 18M260 765h280";

export function tee(fabric: string, print: string, trim = fabric): Garment {
  return {
    outline: SHORT_SLEEVED,
    fabric,
    folds: SHORT_SLEEVED_FOLDS,
    details: `${print}${shape("M325 215q6 86 75 86t75-86z", "#0005")}
      ${ribbing("M325 228q75 22 150 0", trim, 16)}${ribbing("M325 218q6 84 75 84t75-84", trim, 20)}
      ${shape("M384 254h32v20h-32z", "#f5f0e6")}
      ${mirrored(stroke("M78 452l122 63", trim, 18) + seam("M200 268q38 80 33 180") + stitch("M90 442l112 58"))}
      ${stitch("M228 800q172 18 344 0")}`,
  };
}

export function campShirt(fabric: string, collar: string): Garment {
  return {
    outline: SHORT_SLEEVED,
    fabric,
    folds: SHORT_SLEEVED_FOLDS,
    details: `${shape("M330 220h140l-70 150z", "#000a")}${stroke("M414 360v470", "#0007", 3)}
      ${mirrored(stroke("M80 448l122 63", collar, 26) + seam("M200 268q38 80 33 180"))}${buttons(400, "#fbf1dc")}`,
    extras:
      shape("M328 208q72 12 144 0l-8 32H336z", collar) +
      mirrored(
        `<path d="M328 208l-50 84 42 4-16 32 96 50q-52-80-72-170z" fill="${collar}" stroke="#0005" stroke-width="2"/>`,
      ),
  };
}

export function hoodie(fabric: string, print: string, cord: string): Garment {
  const hood =
    "M400 132q84 0 112 78 18 52 8 76-50 56-120 66-70-10-120-66-10-24 8-76 28-78 112-78z";
  return {
    outline: LONG_SLEEVED + hood,
    fabric,
    folds: `${LONG_SLEEVED_FOLDS}M284 305q116 100 232 0`,
    details: `${print}${seam(hood)}${shape("M400 180q62 0 72 56-14 66-72 98-58-32-72-98 10-56 72-56z", "#0007")}
      ${ribbing("M236 808h328", fabric, 50)}${seam("M310 640h180q10 56 44 76v52H266v-52q34-20 44-76z")}
      ${mirrored(ribbing("M108 782l86 6", fabric, 52) + seam("M196 304q40 90 36 206") + stitch("M322 644q-12 62-52 84"))}`,
    extras: stroke("M376 342q-10 40-4 78M424 342q10 36 6 66", cord, 7),
  };
}

export function bomber(
  fabric: string,
  sleeves: string,
  rib: string,
  print = "",
): Garment {
  return {
    outline: LONG_SLEEVED,
    fabric,
    folds: LONG_SLEEVED_FOLDS,
    details: `${print}${shape("M335 245q8 78 65 88 57-10 65-88z", "#000b")}
      ${mirrored(shape("M214 280q34 110 18 230l-24 320H60V280z", sleeves) + ribbing("M108 782l86 6", rib, 52) + stroke("M300 630l-26 92", sleeves, 13))}
      ${ribbing("M236 808h328", rib, 50)}${stroke("M100 798h600M100 816h600", "#f1e6d0", 4)}
      ${stroke("M416 335v500", "#0007", 3)}${buttons(380, "#f1e6d0")}`,
    extras:
      ribbing("M334 250q66-14 132 0", rib, 24) +
      mirrored(ribbing("M330 244q2 74 70 94", rib, 26)),
  };
}

export function shorts(fabric: string, band: string): Garment {
  return {
    outline:
      "M218 270q182 20 364 0l4 56q60 170 82 390l-226 40-42-200-42 200-226-40q22-220 82-390z",
    fabric,
    folds: "M400 420v140M300 350l-40 260M500 350l44 280",
    details: `${ribbing("M210 298q190 20 380 0", band, 58)}${seam("M400 336v220")}
      ${mirrored(stroke("M128 706l236 42", band, 22) + stroke("M272 336q-14 76-86 104", band, 7))}`,
    extras: stroke(
      "M388 310q-26 60-18 130M412 310q24 50 22 112M388 310h24",
      "#f3eee2",
      8,
    ),
  };
}

export function cap(fabric: string, peak: string, print: string): Garment {
  const brim =
    "M176 560q224-76 448 0 44 66 40 140-4 22-30 10-234-92-468 0-26 12-30-10-4-74 40-140z";
  return {
    outline: `M176 570q-8-268 224-276 232 8 224 276z${brim}`,
    fabric,
    folds: "M200 545q200-66 400 0",
    details: `${seam("M400 294v230")}${mirrored(seam("M396 296q-150 50-156 250") + '<circle cx="334" cy="366" r="6" fill="#0006"/>')}
      ${print}${shape(brim, peak)}${stitch("M158 676q242-96 484 0M166 650q234-92 468 0M176 624q224-86 448 0")}`,
    extras: `<ellipse cx="400" cy="291" rx="22" ry="10" fill="${peak}"/>`,
  };
}

export function bucketHat(fabric: string, band: string): Garment {
  return {
    outline:
      "M250 340q150-66 300 0l40 210 110 110q-40 84-300 88-260-4-300-88l110-110z",
    fabric,
    folds: "M215 575q185 70 370 0M270 620l-40 100M530 620l40 100",
    details: `${stroke("M250 342q150 50 300 0", "#0008", 4)}${ribbing("M205 532q195 76 390 0", band, 38)}
      ${stroke("M100 660q40 84 300 88 260-4 300-88", band, 22)}`,
  };
}

export function tote(fabric: string, strap: string, print: string): Garment {
  return {
    outline: "M180 380q220 10 440 0l-12 470q-208 16-416 0z",
    fabric,
    folds: "M226 440q16 200 0 400M578 460q-16 200-4 380",
    details: print + stitch("M182 414q218 10 436 0"),
    extras: `<path d="M304 440V330q0-190 96-190t96 190v110" fill="none" stroke="${strap}" stroke-width="28"/>${mirrored(stitch("M294 396h20v36h-20z"))}`,
  };
}

export function sneaker(
  fabric: string,
  panel: string,
  accent: string,
  print: string,
): Garment {
  const laces = [0, 1, 2, 3, 4]
    .map((step) => `M${318 + step * 36} ${404 + step * 31}l36-30`)
    .join("");
  return {
    outline:
      "M104 340q70 34 150-4l36-34q34-10 46 26 70 130 226 186 140 22 160 86l6 70q-6 30-60 32H110q-34-2-34-34l4-70q-8-70 18-140z",
    fabric,
    folds: "M130 440q80 20 150-10M560 530l-14 50",
    details: `${shape("M60 470q130 0 176 140H60zM600 500q-30 50-24 110h170V500z", panel)}
      ${shape("M270 320q70 190 290 236l14-60-230-210z", panel)}${stroke("M96 344q76 44 164-4", accent, 50)}
      ${print}${stitch("M84 484q104 6 138 120M612 528q-24 36-22 78")}
      ${shape("M60 606q340 22 680-4v120H60z", "#faf6ec")}${shape("M60 676h690v40H60z", "#b9793c")}
      ${seam("M60 606q340 22 680-4")}${stitch("M60 632q340 22 680-4")}`,
    extras: stroke(laces, "#0004", 14) + stroke(laces, "#faf6ec", 10),
  };
}
