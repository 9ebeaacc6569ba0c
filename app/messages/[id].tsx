import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ThreadScreen } from "@/presentation/chat/screens/ThreadScreen";

export default function ThreadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen id={id} />;
}
