import type { Listing } from "@/contract/api/properties.contract";
import {
  basilica,
  beachHouse,
  colonialHouse,
  garden,
  shore,
  skyline,
  terrace,
  villa,
  type Scene,
} from "./outdoors";
import { at, definitions, LIGHTS, type Decor } from "./props";
import { bedroom, livingRoom } from "./rooms";

export interface SampleHome extends Omit<
  Listing,
  "media" | "tourUrl" | "rules" | "arrivalNotes"
> {
  decor: Decor;
  scenes: Scene[];
  isMirrored?: boolean;
}

const { noon, morning, sunset, dusk } = LIGHTS;
const BASICS = ["wifi", "air_conditioning", "hot_water"] as const;

/** The first is the one of the video, and the last awaits its visit. */
export const SAMPLE_HOMES: SampleHome[] = [
  {
    title: "Appartement avec terrasse sur la lagune",
    description:
      "Deux chambres claires au sixième étage, et une terrasse d’où l’on voit le soleil se coucher sur le Plateau. Maquis, pharmacie et supermarché à cinq minutes à pied.",
    city: "Abidjan",
    commune: "Cocody",
    address:
      "Cocody Danga, résidence Les Palétuviers, 6e étage, face à la pharmacie",
    pin: { lat: 5.3371, lng: -4.0013 },
    capacity: 4,
    nightlyXof: 20_000,
    amenities: [...BASICS, "kitchen", "guard", "washer", "tv"],
    decor: {
      light: sunset,
      wall: "#f0d9bd",
      cloth: "#1f6f78",
      trim: "#e8a33c",
    },
    scenes: [terrace(skyline), livingRoom(skyline), bedroom(skyline)],
  },
  {
    title: "Studio wax à Niangon",
    description:
      "Un studio décoré de pagnes, dans une cour calme. Le marché et les meilleurs poulets braisés de Yop sont au bout de la rue.",
    city: "Abidjan",
    commune: "Yopougon",
    address: "Niangon Sud, cité Verte, portail jaune après la boulangerie",
    pin: { lat: 5.3412, lng: -4.0834 },
    capacity: 2,
    nightlyXof: 22_000,
    amenities: [...BASICS, "tv"],
    decor: {
      light: morning,
      wall: "#d9825b",
      cloth: "#243b6b",
      trim: "#f2b632",
    },
    scenes: [bedroom(garden), livingRoom(garden)],
  },
  {
    title: "Maison de famille avec piscine",
    description:
      "Trois chambres autour d’un jardin planté de bougainvilliers. Idéale pour les vacances au pays avec les enfants.",
    city: "Abidjan",
    commune: "Bingerville",
    address: "Quartier Résidentiel, route du jardin botanique, villa 12",
    pin: { lat: 5.3583, lng: -3.8921 },
    capacity: 6,
    nightlyXof: 38_000,
    amenities: [...BASICS, "kitchen", "generator", "parking", "pool", "washer"],
    decor: { light: noon, wall: "#e9b384", cloth: "#e2563b", trim: "#1f6f78" },
    scenes: [villa, livingRoom(garden), bedroom(garden)],
    isMirrored: true,
  },
  {
    title: "Deux-pièces d’artiste en Zone 4",
    description:
      "Meubles chinés et toiles d’amis peintres, à deux pas des restaurants de la rue du Canal.",
    city: "Abidjan",
    commune: "Marcory",
    address: "Zone 4C, rue du Canal, immeuble Ébène, 2e étage",
    pin: { lat: 5.2934, lng: -3.9812 },
    capacity: 3,
    nightlyXof: 32_000,
    amenities: [...BASICS, "kitchen", "guard", "workspace"],
    decor: { light: noon, wall: "#7fa99b", cloth: "#d9822b", trim: "#7a2e3b" },
    scenes: [livingRoom(skyline), bedroom(skyline)],
    isMirrored: true,
  },
  {
    title: "Cabanon face à l’océan, près de l’aéroport",
    description:
      "Pour une première ou une dernière nuit les pieds dans le sable, à dix minutes de l’aéroport.",
    city: "Abidjan",
    commune: "Port-Bouët",
    address: "Route de Bassam, après le phare, 3e entrée côté mer",
    pin: { lat: 5.2523, lng: -3.9274 },
    capacity: 2,
    nightlyXof: 25_000,
    amenities: [...BASICS, "parking", "beach"],
    decor: {
      light: morning,
      wall: "#5fb3b3",
      cloth: "#f08a3c",
      trim: "#24527a",
    },
    scenes: [beachHouse, bedroom(shore)],
    isMirrored: true,
  },
  {
    title: "Penthouse au-dessus du Plateau",
    description:
      "Tout le dernier étage d’une tour, avec la fibre, un vrai bureau et les lumières de la ville.",
    city: "Abidjan",
    commune: "Plateau",
    address: "Avenue Chardy, tour Akwaba, 18e étage",
    pin: { lat: 5.3171, lng: -4.0203 },
    capacity: 4,
    nightlyXof: 65_000,
    amenities: [
      ...BASICS,
      "kitchen",
      "generator",
      "guard",
      "parking",
      "tv",
      "workspace",
    ],
    decor: { light: dusk, wall: "#40506b", cloth: "#b5533c", trim: "#e8c170" },
    scenes: [terrace(skyline), livingRoom(skyline), bedroom(skyline)],
    isMirrored: true,
  },
  {
    title: "Villa d’architecte à Angré",
    description:
      "Quatre suites, une piscine éclairée et une grande table pour recevoir toute la famille.",
    city: "Abidjan",
    commune: "Cocody",
    address: "Angré 8e tranche, derrière l’église, portail en bois",
    pin: { lat: 5.3962, lng: -3.9791 },
    capacity: 8,
    nightlyXof: 95_000,
    amenities: [
      ...BASICS,
      "kitchen",
      "generator",
      "guard",
      "parking",
      "pool",
      "washer",
      "tv",
    ],
    decor: { light: dusk, wall: "#e6d8c4", cloth: "#2f6b55", trim: "#e8a33c" },
    scenes: [villa, livingRoom(garden), bedroom(garden)],
  },
  {
    title: "Paillote entre mer et lagune",
    description:
      "On s’endort au bruit des vagues. Le pêcheur passe le matin, et la pirogue est à votre disposition.",
    city: "Assinie",
    commune: "",
    address: "Assinie-Mafia, km 18, piste côté mer",
    pin: { lat: 5.1312, lng: -3.2961 },
    capacity: 4,
    nightlyXof: 45_000,
    amenities: ["kitchen", "generator", "parking", "beach"],
    decor: {
      light: sunset,
      wall: "#f3e2c3",
      cloth: "#d8434e",
      trim: "#1f6f78",
    },
    scenes: [beachHouse, terrace(shore), bedroom(shore)],
  },
  {
    title: "Grande villa des cocotiers",
    description:
      "Cinq chambres, une piscine et un accès privé à la plage, pour les grandes retrouvailles.",
    city: "Assinie",
    commune: "",
    address: "Route d’Assinie, km 11, portail blanc",
    pin: { lat: 5.1361, lng: -3.3282 },
    capacity: 10,
    nightlyXof: 150_000,
    amenities: [
      ...BASICS,
      "kitchen",
      "generator",
      "guard",
      "parking",
      "pool",
      "beach",
    ],
    decor: {
      light: morning,
      wall: "#f6ecdc",
      cloth: "#2a7fb8",
      trim: "#f2b632",
    },
    scenes: [villa, terrace(shore), livingRoom(shore)],
  },
  {
    title: "Maison à arcades du quartier France",
    description:
      "Une maison de négociant restaurée, entre les ateliers de céramique et la plage.",
    city: "Grand-Bassam",
    commune: "",
    address: "Quartier France, boulevard Treich-Laplène, près du musée",
    pin: { lat: 5.1972, lng: -3.7361 },
    capacity: 6,
    nightlyXof: 40_000,
    amenities: [...BASICS, "kitchen", "parking", "beach"],
    decor: { light: noon, wall: "#eebb55", cloth: "#1f7a6d", trim: "#c4482f" },
    scenes: [colonialHouse, livingRoom(shore), bedroom(shore)],
  },
  {
    title: "Terrasse face à la basilique",
    description:
      "Deux chambres au bord du lac, avec le dôme pour horizon au petit déjeuner.",
    city: "Yamoussoukro",
    commune: "",
    address: "Quartier Millionnaire, rue des Lacs, villa 7",
    pin: { lat: 6.8162, lng: -5.2831 },
    capacity: 4,
    nightlyXof: 24_000,
    amenities: [...BASICS, "kitchen", "parking"],
    decor: {
      light: morning,
      wall: "#e9c9b1",
      cloth: "#7a3e8c",
      trim: "#f2b632",
    },
    scenes: [terrace(basilica), bedroom(basilica), livingRoom(basilica)],
  },
  {
    title: "Chambre d’hôtes des artisans",
    description:
      "Une grande chambre sur la mer, et le petit déjeuner servi sous les cocotiers.",
    city: "Grand-Bassam",
    commune: "",
    address: "Route d’Azuretti, après le village artisanal",
    pin: { lat: 5.2011, lng: -3.7612 },
    capacity: 2,
    nightlyXof: 18_000,
    amenities: ["wifi", "hot_water", "beach"],
    decor: { light: noon, wall: "#9cc7d6", cloth: "#e2563b", trim: "#243b6b" },
    scenes: [bedroom(shore), terrace(shore)],
    isMirrored: true,
  },
  {
    title: "Maison rose de Treichville",
    description: "Une maison des années trente, à deux rues du marché.",
    city: "Abidjan",
    commune: "Treichville",
    address: "Avenue 8, rue 12, à côté du tailleur",
    pin: { lat: 5.3012, lng: -4.0071 },
    capacity: 5,
    nightlyXof: 28_000,
    amenities: [...BASICS, "kitchen"],
    decor: {
      light: sunset,
      wall: "#e9a0a0",
      cloth: "#2f6b55",
      trim: "#f2b632",
    },
    scenes: [colonialHouse, livingRoom(garden)],
  },
];

/** One SVG for each scene. */
export function drawHome({ decor, scenes, isMirrored }: SampleHome): string[] {
  return scenes.map(
    (scene) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="0 0 900 600">${definitions(decor)}${at(isMirrored ? 900 : 0, 0, isMirrored ? -1 : 1, ...scene(decor))}</svg>`,
  );
}
