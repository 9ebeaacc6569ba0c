import type { ReactNode } from "react";
import type { StoredDestination } from "@/contract/delivery-address";
import { addressLines } from "@/core/shop/destinations";
import { IconDisc } from "@/presentation/components/Icon";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage } from "@/presentation/hooks/useTexts";

export function AddressCard({
  destination,
}: {
  destination: StoredDestination;
}): ReactNode {
  return (
    <RowCard
      leading={
        <IconDisc
          name={destination.zone === "abidjan" ? "location" : "earth"}
        />
      }
      title={destination.address.name ?? ""}
      detail={addressLines(destination, useLanguage()).join("\n")}
    />
  );
}
