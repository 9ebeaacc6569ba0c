import type { ReactNode } from "react";
import { useTexts } from "../../hooks/useTexts";
import { Notice } from "../feedback/Notice";

const texts = {
  fr: "Vérifiez les champs en rouge.",
  en: "Check the fields in red.",
};

/** Goes above a pinned button, as the field at fault may be scrolled out of sight. */
export function FormProblems({ errors }: { errors: object }): ReactNode {
  const text = useTexts(texts);
  return (
    Object.keys(errors).length > 0 && <Notice tone="failure" text={text} />
  );
}
