import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReportSentScreen } from "@/presentation/moderation/screens/ReportSentScreen";

export default function ReportSentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportSentScreen id={id} />;
}
