import type { ReactNode } from "react";
import { Linking } from "react-native";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useTexts } from "@/presentation/hooks/useTexts";
import { whatsAppTexts } from "../whatsapp.texts";

interface Props {
  title: string;
  instructions: string;
  code: string;
  /** Opens WhatsApp with the message written. */
  url: string;
  onClose(): void;
}

export function ChatCodeSheet({
  title,
  instructions,
  code,
  url,
  onClose,
}: Props): ReactNode {
  const t = useTexts(whatsAppTexts);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon="logo-whatsapp"
          label={t.send}
          onPress={() => Linking.openURL(url)}
        />
      }
    >
      <AppText>{instructions}</AppText>
      <Card className="p-1">
        <CopyRow label={t.code} value={code} />
      </Card>
    </Sheet>
  );
}
