import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const ReportFileScreen = backOfficeScreen("ReportFileScreen");

export default function ReportFileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportFileScreen id={id} />;
}
