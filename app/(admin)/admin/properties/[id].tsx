import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const PropertyReviewScreen = backOfficeScreen("PropertyReviewScreen");

export default function PropertyReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PropertyReviewScreen id={id} />;
}
