import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RequestScreen } from "@/presentation/family/screens/RequestScreen";

export default function RequestRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestScreen id={id} />;
}
