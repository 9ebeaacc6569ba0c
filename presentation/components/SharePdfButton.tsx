import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { showToast } from "@/core/notifications/toast.store";
import { sharePdf } from "@/helpers/adapters/pdf.adapter";
import { useTexts } from "../hooks/useTexts";
import { Button, type ButtonProps } from "./Button";
import { commonTexts } from "./common.texts";

interface Props extends Omit<ButtonProps, "onPress"> {
  fileName: string;
  renderHtml(): string;
}

/** The PDF is made on the phone, so sharing works offline. */
export function SharePdfButton({
  fileName,
  renderHtml,
  ...button
}: Props): ReactNode {
  const t = useTexts(commonTexts);
  const share = useMutation({
    mutationFn: () => sharePdf(fileName, renderHtml()),
    networkMode: "always",
    onError: () => showToast({ kind: "failure", title: t.unexpected }),
  });
  return (
    <Button
      icon="share-outline"
      {...button}
      busy={share.isPending}
      onPress={share.mutate}
    />
  );
}
