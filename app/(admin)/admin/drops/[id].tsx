import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DropEditorScreen } from "@/presentation/shop-admin/screens/DropEditorScreen";

export default function DropEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DropEditorScreen id={id} />;
}
