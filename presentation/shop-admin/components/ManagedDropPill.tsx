import type { ReactNode } from "react";
import type { ManagedDrop } from "@/contract/api/drop-editor.contract";
import { Pill } from "@/presentation/components/Pill";
import { useTexts } from "@/presentation/hooks/useTexts";
import { DropStatusPill } from "@/presentation/shop/components/DropStatusPill";
import { dropEditorTexts } from "../drop-editor.texts";

export function ManagedDropPill({ drop }: { drop: ManagedDrop }): ReactNode {
  const { draft } = useTexts(dropEditorTexts);
  return drop.published ? (
    <DropStatusPill status={drop.status} />
  ) : (
    <Pill label={draft} tone="accent" />
  );
}
