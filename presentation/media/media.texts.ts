import { MAX_VIDEO_MB } from "@/contract/api/media.contract";
import { defineTexts } from "@/contract/language";

export const mediaTexts = defineTexts({
  fr: {
    add: "Ajouter",
    addPhotos: "Ajouter des photos",
    addPhotosOrVideos: "Ajouter des photos ou des vidéos",
    kinds: { photo: "Photo", video: "Vidéo" },
    cover: "Couverture",
    makeCover: (name: string) => `${name} : mettre en couverture`,
    remove: (name: string) => `${name} : retirer`,
    sendAgain: (name: string) => `${name} : renvoyer`,
    sending: (name: string) => `${name} : envoi en cours`,
    sendFailed: "L’envoi a échoué. Touchez le fichier pour réessayer.",
    unreadable: "Ce fichier est illisible. Choisissez-en un autre.",
    videoTooLarge: `Une vidéo dépasse la limite de ${MAX_VIDEO_MB} Mo.`,
    tooMany: (max: number) =>
      `${max} fichiers au plus : les suivants n’ont pas été ajoutés.`,
    previous: "Image précédente",
    next: "Image suivante",
    play: "Lire la vidéo",
  },
  en: {
    add: "Add",
    addPhotos: "Add photos",
    addPhotosOrVideos: "Add photos or videos",
    kinds: { photo: "Photo", video: "Video" },
    cover: "Cover",
    makeCover: (name) => `${name}: use as the cover`,
    remove: (name) => `${name}: remove`,
    sendAgain: (name) => `${name}: upload again`,
    sending: (name) => `${name}: uploading`,
    sendFailed: "The upload failed. Tap the file to try again.",
    unreadable: "This file cannot be read. Choose another.",
    videoTooLarge: `A video is over the limit of ${MAX_VIDEO_MB} MB.`,
    tooMany: (max) => `At most ${max} files: the rest were not added.`,
    previous: "Previous picture",
    next: "Next picture",
    play: "Play the video",
  },
});
