import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const DropEditorScreen = backOfficeScreen("DropEditorScreen");

export default function DropEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DropEditorScreen id={id} />;
}
