import { MAX_PHOTO_MEGAPIXELS } from "@/contract/api/media.contract";
import { invalidField, Refusal } from "@/server/platform/refusal";

export function fileTooLarge(megabytes: number): Refusal {
  return new Refusal(413, "too_large", {
    fr: `Ce fichier dépasse la limite de ${megabytes} Mo.`,
    en: `This file is over the limit of ${megabytes} MB.`,
  });
}

export function tooManyPixels(): Refusal {
  return new Refusal(413, "too_large", {
    fr: `Cette photo dépasse la limite de ${MAX_PHOTO_MEGAPIXELS} mégapixels.`,
    en: `This photo is over the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  });
}

export function noFile(): Refusal {
  return invalidField("file", {
    fr: "Joignez un seul fichier, dans la partie « file » du formulaire.",
    en: "Attach one file, as the form's part named “file”.",
  });
}

export function notAPhoto(): Refusal {
  return invalidField("file", {
    fr: "Ce fichier n’est pas une photo JPEG, PNG ou WebP lisible.",
    en: "This file is not a readable JPEG, PNG or WebP photo.",
  });
}

export function notAVideo(): Refusal {
  return invalidField("file", {
    fr: "Ce fichier n’est pas une vidéo MP4 ou MOV lisible.",
    en: "This file is not a readable MP4 or MOV video.",
  });
}

export function unknownMedia(field: string): Refusal {
  return invalidField(field, {
    fr: "Un fichier est en double ou n’est plus disponible. Retirez-le, puis ajoutez-le de nouveau.",
    en: "A file is repeated or no longer available. Remove it, then add it again.",
  });
}
