import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EsimScreen } from "@/presentation/esims/screens/EsimScreen";

export default function EsimRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EsimScreen id={id} />;
}
