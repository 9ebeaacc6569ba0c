import { z } from "zod";
import { problem } from "./field-messages";
import { lineField } from "./fields";
import { isInIvoryCoast, readPin } from "./rules/pin";
import { placeKey } from "./rules/towns";

export const townField = lineField(60).refine(
  (town) => town === "" || placeKey(town) !== "",
  problem({
    fr: "Saisissez le nom d’une ville.",
    en: "Enter the name of a town.",
  }),
);

/** Typed coordinates, anywhere on Earth. */
export const positionField = lineField(100).transform((typed, context) => {
  const pin = readPin(typed);
  if (pin && Math.abs(pin.lat) <= 90 && Math.abs(pin.lng) <= 180) return pin;
  context.addIssue({
    ...problem({
      fr: "Saisissez la latitude puis la longitude, par exemple 5.3540, -4.0020.",
      en: "Enter the latitude then the longitude, such as 5.3540, -4.0020.",
    }),
    fatal: true,
  });
  return z.NEVER;
});

export const pinField = positionField.pipe(
  z.object({ lat: z.number(), lng: z.number() }).refine(
    isInIvoryCoast,
    problem({
      fr: "Ce point n’est pas en Côte d’Ivoire, où la longitude est négative : 5.3540, -4.0020.",
      en: "This point is not in Côte d’Ivoire, where the longitude is negative: 5.3540, -4.0020.",
    }),
  ),
);

/** A link typed without its scheme is read as https. So is `webcal:`, which calendar apps copy. */
export const httpsLinkField = lineField(1000)
  .transform((typed) =>
    typed.replace(/^(https:\/\/|webcals?:\/\/|(?![a-z][\w+-]*:))/i, "https://"),
  )
  .pipe(
    z.string().refine(
      (link) =>
        /^https:\/\/[\w-]+(\.[\w-]+)+(:\d{1,5})?([/?#]\S*)?$/.test(link),
      problem({
        fr: "Collez un lien complet, qui commence par https://.",
        en: "Paste a whole link that starts with https://.",
      }),
    ),
  );
