import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RepeatScreen } from "@/presentation/family/screens/RepeatScreen";

export default function RepeatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RepeatScreen id={id} />;
}
