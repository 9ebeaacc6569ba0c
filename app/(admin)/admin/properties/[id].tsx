import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PropertyReviewScreen } from "@/presentation/verification/screens/PropertyReviewScreen";

export default function PropertyReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PropertyReviewScreen id={id} />;
}
