import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OwnPropertyScreen } from "@/presentation/hosting/screens/OwnPropertyScreen";

export default function OwnPropertyRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OwnPropertyScreen id={id} />;
}
