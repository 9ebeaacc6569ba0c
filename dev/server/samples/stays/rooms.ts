import { shape, stroke } from "../svg";
import type { Scene } from "./outdoors";
import {
  at,
  box,
  LINEN,
  oval,
  pottedPlant,
  rattanLamp,
  repeat,
  WOOD,
  type Decor,
} from "./props";

/** Walls, floor, and a curtained window on the right. */
function emptyRoom(decor: Decor, view: Scene): string {
  const curtain =
    box(0, 52, 52, 394, LINEN, 6) +
    stroke("M14 60V438M28 60V438M41 60V438", "#00000014", 4);
  return [
    box(0, 0, 900, 450, decor.wall),
    box(0, 0, 900, 200, "url(#shade)"),
    box(0, 450, 900, 150, "#c08a58"),
    repeat(15, (index) =>
      stroke(`M${index * 64} 450L${index * 100 - 250} 600`, "#00000018", 2),
    ),
    box(0, 440, 900, 12, LINEN),
    box(572, 72, 266, 346, "#33282a"),
    `<svg x="580" y="80" width="250" height="330" viewBox="470 0 424 560">${view(decor).join("")}</svg>`,
    box(702, 76, 6, 338, "#33282a"),
    stroke("M526 54H884", "#3a2a22", 6),
    at(536, 0, 1, curtain),
    at(822, 0, 1, curtain),
    shape("M590 452H822L720 600H380Z", "#fff1c433"),
  ].join("");
}

const basket = (color: string): string =>
  oval(2, 4, 50, 50, "#00000020") +
  [color, LINEN, "#c8954f", "#3a2a22", LINEN]
    .map((fill, ring) => oval(0, 0, 50 - ring * 10, 50 - ring * 10, fill))
    .join("");

export const livingRoom =
  (view: Scene): Scene =>
  (decor) => [
    emptyRoom(decor, view),
    at(
      150,
      120,
      1,
      box(0, 0, 130, 160, "#3a2a22", 3),
      box(6, 6, 118, 148, LINEN),
      oval(65, 58, 30, 30, decor.trim),
      shape("M18 140V120A47 40 0 0 1 112 120V140Z", decor.cloth),
    ),
    at(
      298,
      160,
      1,
      box(0, 0, 104, 120, "#3a2a22", 3),
      box(6, 6, 92, 108, "url(#wax)"),
    ),
    at(466, 0, 0.9, rattanLamp()),
    shape("M110 496H560L630 586H30Z", LINEN),
    stroke(`M70 570${"l22-14l22 14".repeat(12)}`, decor.trim, 4),
    oval(300, 492, 230, 12, "#00000030"),
    stroke("M120 470V492M480 470V492", "#3a2a22", 9),
    box(104, 318, 392, 130, decor.cloth, 28),
    box(104, 318, 392, 130, "#00000022", 28),
    box(110, 408, 188, 60, decor.cloth, 14),
    box(302, 408, 188, 60, decor.cloth, 14),
    box(76, 372, 46, 102, decor.cloth, 20),
    box(478, 372, 46, 102, decor.cloth, 20),
    box(134, 342, 76, 70, "url(#wax)", 14),
    box(204, 356, 60, 56, LINEN, 14),
    box(392, 342, 76, 70, decor.trim, 14),
    oval(340, 560, 90, 8, "#00000022"),
    stroke("M284 510L272 558M396 510L408 558", "#5d4030", 8),
    oval(340, 506, 96, 15, WOOD),
    oval(326, 484, 12, 11, "#ffb347"),
    oval(348, 483, 13, 12, "#e8643c"),
    shape("M304 488H372Q364 508 338 508T304 488Z", "#3a2a22"),
    at(800, 566, 1.05, pottedPlant()),
  ];

export const bedroom =
  (view: Scene): Scene =>
  (decor) => {
    const bedside =
      oval(0, -120, 100, 100, "url(#glow)") +
      box(-34, -66, 68, 54, WOOD, 5) +
      stroke("M-24-12V4M24-12V4M-8-42H8", "#3a2a22", 5) +
      oval(0, -82, 14, 17, decor.trim) +
      shape("M-16-140H16L28-100H-28Z", "#fff6d6");
    return [
      emptyRoom(decor, view),
      at(300, 150, 1.1, basket(decor.cloth)),
      at(200, 186, 0.7, basket(decor.trim)),
      at(400, 180, 0.75, basket(decor.trim)),
      at(78, 468, 1, bedside),
      at(522, 468, 1, bedside),
      box(126, 262, 348, 180, WOOD, 30),
      box(138, 274, 324, 160, "#d8ae6e", 22),
      repeat(21, (index) => box(158 + index * 14, 278, 2, 130, "#00000020")),
      oval(300, 566, 280, 18, "#00000030"),
      shape(
        "M132 388H468L536 490V548Q536 560 522 560H78Q64 560 64 548V490Z",
        LINEN,
      ),
      box(152, 336, 140, 66, "#ffffff", 22),
      box(308, 336, 140, 66, "#ffffff", 22),
      box(206, 360, 86, 52, decor.cloth, 14),
      box(308, 360, 86, 52, decor.trim, 14),
      shape("M92 446H508L539 490V536H61V490Z", "url(#wax)"),
      box(62, 490, 476, 70, "url(#shade)"),
      at(790, 570, 0.95, pottedPlant()),
    ];
  };
