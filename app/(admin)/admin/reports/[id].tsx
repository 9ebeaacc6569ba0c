import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReportFileScreen } from "@/presentation/moderation/screens/ReportFileScreen";

export default function ReportFileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportFileScreen id={id} />;
}
