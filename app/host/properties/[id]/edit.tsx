import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const ListingFormScreen = backOfficeScreen("ListingFormScreen");

export default function EditListingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingFormScreen id={id} />;
}
