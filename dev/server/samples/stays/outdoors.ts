import { shape, stroke } from "../svg";
import {
  at,
  box,
  bush,
  glazing,
  LINEN,
  oval,
  palm,
  parasol,
  pottedPlant,
  repeat,
  ripples,
  scatter,
  sky,
  WOOD,
  type Decor,
} from "./props";

export type Scene = (decor: Decor) => string[];

export const skyline: Scene = ({ light }) => [
  sky(light, 690, 230),
  repeat(20, (index) =>
    box(index * 46, 320 - scatter(index + 7) * 60, 40, 120, `${light.far}88`),
  ),
  repeat(9, (index) => {
    const [x, top] = [110 + index * 58, 280 - scatter(index + 2) * 150];
    const floors = Math.floor((350 - top) / 18);
    return (
      box(x, top, 46, 370 - top, light.far, 2) +
      repeat(floors * 3, (pane) =>
        scatter(pane + index * 9) > 0.45
          ? box(
              x + 7 + (pane % 3) * 12,
              top + 10 + Math.floor(pane / 3) * 18,
              7,
              9,
              light.sun,
            )
          : "",
      )
    );
  }),
  box(0, 360, 900, 240, light.water),
  box(0, 360, 900, 90, "url(#sea)"),
  ripples(372, 110),
  stroke("M560 350H900M790 360L770 220", light.leaf, 7),
  repeat(7, (index) =>
    stroke(`M771 230L${620 + index * 44} 350`, light.leaf, 1.5),
  ),
];

export const shore: Scene = ({ light }) => [
  sky(light, 690, 240),
  box(0, 310, 900, 170, "url(#water)"),
  ripples(318, 90),
  shape("M0 420Q200 396 420 428T900 424V600H0Z", "#ffffffcc"),
  shape("M0 430Q200 408 420 440T900 440V600H0Z", "#f3d7a4"),
  shape("M0 560Q400 510 900 570V600H0Z", "#e8c489"),
  at(850, 520, -1.15, palm(light)),
];

export const garden: Scene = ({ light }) => [
  sky(light, 740, 190),
  repeat(9, (index) =>
    oval(index * 115, 380, 100, 50 + scatter(index) * 46, `${light.leaf}77`),
  ),
  box(0, 400, 900, 200, light.lawn),
  at(70, 440, 1, palm(light)),
  at(830, 430, -0.85, palm(light)),
];

export const basilica: Scene = ({ light }) => [
  sky(light, 250, 230),
  at(
    560,
    370,
    1,
    stroke("M0-270V-230M-9-258H9", "#d8a63c", 4),
    box(-13, -236, 26, 34, LINEN, 8),
    shape("M-84-112Q-80-204 0-210Q80-204 84-112Z", "#b9c4d4"),
    stroke("M-46-114Q-42-190 0-208Q42-190 46-114M0-208V-114", "#8f9cb3", 2),
    box(-92, -114, 184, 50, LINEN),
    box(-230, -64, 460, 64, "#efe0c8"),
    repeat(9, (index) => box(-84 + index * 20, -104, 8, 32, light.far)),
    repeat(22, (index) => box(-218 + index * 20.3, -50, 9, 50, light.far)),
  ),
  box(0, 366, 900, 234, light.lawn),
  oval(420, 440, 420, 44, light.water),
  repeat(8, (index) => at(index * 128, 368, 0.6, bush(light))),
  at(110, 410, 0.7, palm(light)),
];

export const villa: Scene = (decor) => [
  ...garden(decor),
  box(180, 270, 560, 160, LINEN),
  box(250, 140, 350, 130, decor.wall),
  box(180, 276, 560, 50, "url(#shade)"),
  box(250, 146, 350, 44, "url(#shade)"),
  box(226, 128, 400, 18, "#fffaf0"),
  box(156, 260, 608, 18, "#fffaf0"),
  glazing(280, 170, 4, 86),
  repeat(9, (index) => box(492 + index * 11, 150, 7, 110, WOOD)),
  box(604, 222, 150, 38, "#ffffff55"),
  stroke("M604 222H754V260", "#fffaf0", 3),
  glazing(214, 306, 6, 120),
  box(530, 306, 62, 124, WOOD),
  glazing(624, 316, 2, 62),
  shape("M110 430H800L900 560V600H0V560Z", "#ecd9bb"),
  shape("M150 452H590L640 590H40Z", "#fffaf0"),
  shape("M158 460H583L626 582H58Z", "url(#water)"),
  shape("M214 460H488L500 530H180Z", "#ffe9bd44"),
  at(150, 470, 0.48, ripples(0, 210)),
  at(150, 410, 0.8, bush(decor.light, "#ec4f93")),
  at(720, 412, 0.7, bush(decor.light, "#ffb347")),
  at(760, 556, 0.95, parasol(decor)),
];

export const beachHouse: Scene = (decor) => [
  ...shore(decor),
  at(50, 500, 1.15, palm(decor.light)),
  oval(330, 516, 250, 16, "#00000022"),
  repeat(5, (index) => box(130 + index * 96, 450, 13, 66, "#5d4030")),
  box(160, 280, 340, 170, decor.wall),
  repeat(9, (index) => box(160, 296 + index * 18, 340, 2, "#00000018")),
  box(160, 290, 340, 70, "url(#shade)"),
  glazing(286, 330, 2, 116),
  glazing(196, 336, 1, 56),
  glazing(422, 336, 1, 56),
  shape("M330 130L570 300H90Z", "#c99a55"),
  repeat(25, (index) =>
    stroke(
      `M330 134L${94 + index * 19.7} ${300 + scatter(index) * 12}`,
      index % 2 ? "#a87838" : "#dfb673",
      5,
    ),
  ),
  box(116, 446, 428, 14, WOOD, 3),
  stroke(
    "M122 446V404H264V446M170 404V446M218 404V446M396 446V404H538V446M444 404V446M492 404V446",
    LINEN,
    5,
  ),
  repeat(4, (index) =>
    box(282 - index * 6, 464 + index * 16, 96 + index * 12, 10, WOOD, 2),
  ),
  at(680, 550, 0.9, parasol(decor)),
  at(40, 560, 0.9, bush(decor.light, "#ff6b57")),
];

export const colonialHouse: Scene = (decor) => {
  const arcade = (top: number): string =>
    repeat(5, (index) =>
      at(
        204 + index * 102,
        top,
        1,
        shape("M-5 122V40A47 47 0 0 1 89 40V122Z", LINEN),
        shape("M3 122V40A39 39 0 0 1 81 40V122Z", "#5b3a2c"),
        box(27, 40, 30, 82, "url(#pane)"),
        box(11, 40, 16, 82, decor.cloth),
        box(57, 40, 16, 82, decor.cloth),
      ),
    );
  return [
    ...garden(decor),
    box(180, 180, 540, 310, decor.wall),
    arcade(208),
    arcade(362),
    box(180, 184, 540, 60, "url(#shade)"),
    shape("M270 100H630L760 186H140Z", "#b4502f"),
    repeat(20, (index) =>
      stroke(`M${278 + index * 18} 102L${156 + index * 31} 184`, "#8f3b22", 2),
    ),
    box(170, 328, 560, 14, LINEN),
    box(184, 290, 532, 6, LINEN),
    repeat(38, (index) => box(188 + index * 14, 294, 5, 36, LINEN)),
    box(164, 484, 572, 14, LINEN),
    shape("M400 498H500L590 600H310Z", "#e6c79a"),
    at(190, 500, 1.2, bush(decor.light, "#ec4f93")),
    at(720, 500, 1.25, bush(decor.light, "#ec4f93")),
    at(700, 322, 0.6, bush(decor.light, "#ec4f93")),
  ];
};

export const terrace =
  (view: Scene): Scene =>
  (decor) => {
    const chair =
      oval(0, 4, 80, 9, "#00000026") +
      stroke("M-40 0L-26-50M44 0L30-50", "#3a2a22", 6) +
      shape(
        "M-74-160Q-84-40-10-40H40Q70-44 66-76L-6-84Q-20-170-74-160Z",
        "#c8954f",
      ) +
      box(-34, -92, 96, 22, LINEN, 11) +
      box(-54, -144, 50, 58, "url(#wax)", 14);
    return [
      ...view(decor),
      box(0, 400, 900, 96, "#ffffff22"),
      stroke("M0 400H900", "#33282a", 7),
      repeat(7, (index) => box(index * 150 - 2, 400, 5, 96, "#33282a")),
      box(0, 492, 900, 108, WOOD),
      repeat(15, (index) =>
        stroke(`M${index * 64} 492L${index * 90 - 180} 600`, "#00000022", 2),
      ),
      stroke("M0 24Q450 130 900 24", "#33282a", 2),
      repeat(9, (index) =>
        at(
          50 + index * 100,
          86 - ((index - 4) / 4.5) ** 2 * 53,
          1,
          oval(0, 0, 28, 28, "url(#glow)"),
          oval(0, 0, 6, 8, "#fff6d6"),
        ),
      ),
      at(290, 570, 1, chair),
      at(610, 570, -1, chair),
      stroke("M450 490V570M424 572H476", "#3a2a22", 6),
      oval(450, 488, 62, 9, LINEN),
      box(424, 456, 16, 30, "#c2274b", 3),
      box(458, 456, 16, 30, "#ffb347", 3),
      at(80, 580, 1, pottedPlant()),
      at(830, 574, 0.75, pottedPlant()),
    ];
  };
