import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { PROPERTY_STATUSES } from "@/contract/api/properties.contract";
import {
  verificationQueueQuery,
  type QueueStatus,
} from "@/core/hosting/verification.actions";
import { Segments } from "@/presentation/components/forms/Segments";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PropertyRow } from "@/presentation/hosting/components/PropertyRow";
import { verificationTexts } from "../verification.texts";

const QUEUES = PROPERTY_STATUSES.filter((status) => status !== "draft");

export function VerificationQueueScreen(): ReactNode {
  const t = useTexts(verificationTexts);
  const [status, setStatus] = useState<QueueStatus>("pending");
  return (
    <ListScreen
      title={t.title}
      list={usePagedRead(verificationQueueQuery(status))}
      header={
        <Segments<QueueStatus>
          options={QUEUES.map((value) => ({ value, label: t.queues[value] }))}
          value={status}
          onChange={setStatus}
        />
      }
      empty={{
        icon: "shield-checkmark-outline",
        title: t.empty,
        detail: t.emptyDetail,
      }}
      renderItem={(property) => (
        <PropertyRow
          property={property}
          onPress={() => router.push(`/admin/properties/${property.id}`)}
        />
      )}
    />
  );
}
