import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const RelativeScreen = serviceScreen("RelativeScreen");

export default function RelativeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RelativeScreen id={id} />;
}
