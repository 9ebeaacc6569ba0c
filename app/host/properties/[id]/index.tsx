import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const OwnPropertyScreen = backOfficeScreen("OwnPropertyScreen");

export default function OwnPropertyRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OwnPropertyScreen id={id} />;
}
