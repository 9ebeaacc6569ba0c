import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const ReportSentScreen = serviceScreen("ReportSentScreen");

export default function ReportSentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportSentScreen id={id} />;
}
