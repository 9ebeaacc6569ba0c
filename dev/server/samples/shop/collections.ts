import { stroke } from "../svg";
import {
  bomber,
  bucketHat,
  campShirt,
  cap,
  hoodie,
  shorts,
  sneaker,
  tee,
  tote,
  type Garment,
} from "./garments";
import {
  elephant,
  lagoonSunset,
  patch,
  placed,
  roofMark,
  word,
} from "./prints";

export interface SampleProduct {
  name: string;
  description: string;
  priceXof: number;
  supply: Record<string, number>;
  garment: Garment;
  backdrop: string;
}

interface SampleDrop {
  title: string;
  /** In days from the first start. */
  opens: number;
  closes?: number;
  products: SampleProduct[];
}

const [INK, CREAM, ORANGE, GREEN, VIOLET] = [
  "#1c1c21",
  "#f3ead7",
  "#f47a12",
  "#12613f",
  "#5b34c9",
];

const sunset = (ground: string, letters: string): string =>
  placed(400, 470, 1, lagoonSunset(ORANGE, ground)) +
  placed(400, 612, 3.2, word("ABIDJAN", letters));

export const SAMPLE_DROPS: SampleDrop[] = [
  {
    title: "Babi la nuit",
    opens: -1,
    closes: 27.4,
    products: [
      {
        name: "T-shirt Lagune",
        description:
          "Le soleil se couche sur le pont de Cocody. Coton épais de 240 g, coupe ample, sérigraphié à Treichville.",
        priceXof: 15_000,
        supply: { S: 400, M: 5000, L: 5000, XL: 400 },
        garment: tee(INK, sunset(INK, CREAM)),
        backdrop: "#e9b98a",
      },
      {
        name: "Hoodie Babi",
        description:
          "Molleton gratté de 420 g, lettres en bouclette, capuche doublée. Prenez votre taille habituelle.",
        priceXof: 25_000,
        supply: { S: 0, M: 1, L: 8, XL: 5 },
        garment: hoodie(
          VIOLET,
          placed(400, 510, 6.6, patch("BABI", CREAM, INK)),
          CREAM,
        ),
        backdrop: "#cfc6e6",
      },
      {
        name: "Maillot 225",
        description:
          "Maille respirante à chevrons, col côtelé et indicatif floqué. Pour le stade comme pour le maquis.",
        priceXof: 22_000,
        supply: { S: 60, M: 250, L: 250, XL: 60, XXL: 20 },
        garment: tee(
          "url(#chevrons)",
          placed(400, 540, 9, patch("225", "#fff", GREEN)) +
            placed(490, 378, 0.3, elephant("#fff", GREEN, ORANGE)) +
            placed(310, 384, 0.7, roofMark("#fff")),
          GREEN,
        ),
        backdrop: "#a9cdb8",
      },
      {
        name: "Casquette Yop",
        description:
          "Six panneaux en sergé, broderie en relief et boucle de réglage en laiton.",
        priceXof: 10_000,
        supply: { TU: 120 },
        garment: cap(
          CREAM,
          GREEN,
          placed(400, 446, 7, patch("YOP", GREEN, ORANGE)),
        ),
        backdrop: "#d98e6b",
      },
      {
        name: "Chemise Maquis",
        description:
          "Wax de coton, col cubain et boutons de coco. Le motif tombe différemment sur chaque pièce.",
        priceXof: 28_000,
        supply: { S: 10, M: 10, L: 3, XL: 2 },
        garment: campShirt("url(#wax)", "#10343c"),
        backdrop: "#efd9a7",
      },
      {
        name: "Bob Bogolan",
        description:
          "Toile de coton teinte à la terre, bord gansé. Tour de tête de 58 cm.",
        priceXof: 12_000,
        supply: { TU: 0 },
        garment: bucketHat("url(#bogolan)", "#221a15"),
        backdrop: "#d8cbb6",
      },
    ],
  },
  {
    title: "Harmattan",
    opens: 2.3,
    closes: 45,
    products: [
      {
        name: "Hoodie Éléphant",
        description:
          "Molleton couleur latérite, éléphant imprimé en deux passages, poche kangourou.",
        priceXof: 35_000,
        supply: { S: 20, M: 40, L: 40, XL: 20 },
        garment: hoodie(
          "#a8482a",
          placed(400, 508, 0.92, elephant(CREAM, INK, "#a8482a")),
          INK,
        ),
        backdrop: "#ead7b7",
      },
      {
        name: "Short Baoulé",
        description:
          "Pagne tissé à l’indigo, taille élastique et deux poches profondes.",
        priceXof: 18_000,
        supply: { S: 15, M: 30, L: 30 },
        garment: shorts("url(#baoule)", "#16214a"),
        backdrop: "#f0c75e",
      },
      {
        name: "T-shirt Maison",
        description:
          "Un toit et des bras ouverts : notre emblème, sur un coton écru de 240 g.",
        priceXof: 14_000,
        supply: { XS: 20, S: 40, M: 60, L: 60, XL: 30 },
        garment: tee(CREAM, placed(400, 470, 2.8, roofMark(VIOLET)), VIOLET),
        backdrop: "#8f9fd6",
      },
      {
        name: "Cabas Abidjan",
        description:
          "Toile de 400 g, anses renforcées et poche intérieure. 42 × 45 cm.",
        priceXof: 8000,
        supply: { TU: 150 },
        garment: tote(CREAM, INK, placed(-80, 24, 1.2, sunset(CREAM, INK))),
        backdrop: "#7fb3ad",
      },
    ],
  },
  {
    title: "Pièces rares",
    opens: -20,
    products: [
      {
        name: "Baskets Plateau 84",
        description:
          "Montantes en cuir pleine fleur, semelle cousue. Neuves, dans leur boîte numérotée.",
        priceXof: 95_000,
        supply: { 40: 2, 41: 0, 42: 3, 43: 2, 44: 2 },
        garment: sneaker(
          "#f6f1e6",
          GREEN,
          ORANGE,
          stroke("M236 560l74-62 96 84", ORANGE, 26),
        ),
        backdrop: "#e6b9a6",
      },
      {
        name: "Bomber Korhogo",
        description:
          "Toile peinte, manches en cuir et doublure matelassée. Douze exemplaires, sans réédition.",
        priceXof: 120_000,
        supply: { M: 2, L: 2 },
        garment: bomber("url(#bogolan)", "#2a211c", "#8a4a17"),
        backdrop: "#c9cfb4",
      },
      {
        name: "Teddy Cocody",
        description:
          "Drap de laine, manches en cuir crème et écussons en bouclette. Sorti de nos archives.",
        priceXof: 85_000,
        supply: { S: 2, M: 4, L: 3 },
        garment: bomber(
          GREEN,
          CREAM,
          "#0c412a",
          placed(492, 450, 8, patch("A", ORANGE, CREAM)) +
            placed(316, 444, 0.42, elephant(CREAM, ORANGE, GREEN)),
        ),
        backdrop: "#e3a857",
      },
      {
        name: "Bob Wax",
        description:
          "Coupé dans les dernières chutes de la chemise Maquis. Tour de tête de 58 cm.",
        priceXof: 16_000,
        supply: { TU: 9 },
        garment: bucketHat("url(#wax)", "#10343c"),
        backdrop: "#b8cfe0",
      },
    ],
  },
];
