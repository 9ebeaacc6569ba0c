import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RelativeScreen } from "@/presentation/family/screens/RelativeScreen";

export default function RelativeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RelativeScreen id={id} />;
}
