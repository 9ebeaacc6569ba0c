import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const RepeatScreen = serviceScreen("RepeatScreen");

export default function RepeatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RepeatScreen id={id} />;
}
