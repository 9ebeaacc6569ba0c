import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const RequestScreen = serviceScreen("RequestScreen");

export default function RequestRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestScreen id={id} />;
}
