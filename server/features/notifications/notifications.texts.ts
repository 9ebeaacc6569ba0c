import {
  inEachLanguage,
  type Language,
  type Localized,
} from "@/contract/language";
import type { Notice } from "./notifications.queries";

/** A notification's title, and the sentence that follows its subject. */
export type Announcement = Localized<[title: string, advice?: string]>;

export function wordAnnouncement(
  announcement: Announcement,
  subjectIn: (language: Language) => string,
): Notice["text"] {
  return inEachLanguage((language) => {
    const [title, advice] = announcement[language];
    const subject = subjectIn(language);
    return { title, body: advice ? `${subject}. ${advice}` : subject };
  });
}
