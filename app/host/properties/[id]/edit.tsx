import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ListingFormScreen } from "@/presentation/hosting/screens/ListingFormScreen";

export default function EditListingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingFormScreen id={id} />;
}
