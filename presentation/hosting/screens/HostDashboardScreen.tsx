import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { propertyRoute } from "@/contract/rules/stay-routes";
import {
  hostBookingsQuery,
  ownPropertiesQuery,
  payoutsQuery,
} from "@/core/hosting/hosting.actions";
import { Button } from "@/presentation/components/Button";
import { Segments } from "@/presentation/components/forms/Segments";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { StayBookingRow } from "@/presentation/stays/components/StayBookingRow";
import { EarningsSummary } from "../components/EarningsSummary";
import { PayoutRow } from "../components/PayoutRow";
import { PropertyRow } from "../components/PropertyRow";
import { hostingTexts } from "../hosting.texts";
import { payoutTexts } from "../payouts.texts";

interface TabProps {
  tabs: ReactNode;
}

function Properties({ tabs }: TabProps): ReactNode {
  const t = useTexts(hostingTexts);
  return (
    <ListScreen
      title={t.title}
      header={tabs}
      list={usePagedRead(ownPropertiesQuery)}
      empty={{
        icon: "key-outline",
        color: "accent",
        title: t.noProperties,
        detail: t.noPropertiesDetail,
      }}
      renderItem={(property) => (
        <PropertyRow
          property={property}
          onPress={() => router.push(propertyRoute(property.id))}
        />
      )}
      footer={
        <Button
          icon="add"
          label={t.add}
          onPress={() => router.push("/host/properties/new")}
        />
      }
    />
  );
}

function Bookings({ tabs }: TabProps): ReactNode {
  const t = useTexts(hostingTexts);
  return (
    <ListScreen
      title={t.title}
      header={tabs}
      list={usePagedRead(hostBookingsQuery)}
      empty={{
        icon: "calendar-outline",
        title: t.noBookings,
        detail: t.noBookingsDetail,
      }}
      renderItem={(booking) => (
        <StayBookingRow booking={booking} seenBy="host" />
      )}
    />
  );
}

function Payouts({ tabs }: TabProps): ReactNode {
  const t = useTexts(payoutTexts);
  return (
    <ListScreen
      title={useTexts(hostingTexts).title}
      header={
        <>
          {tabs}
          <EarningsSummary />
        </>
      }
      list={usePagedRead(payoutsQuery)}
      empty={{ icon: "cash-outline", title: t.empty, detail: t.emptyDetail }}
      renderItem={(payout) => <PayoutRow payout={payout} />}
    />
  );
}

const TABS = { properties: Properties, bookings: Bookings, payouts: Payouts };
type TabName = keyof typeof TABS;

export function HostDashboardScreen({
  firstTab = "properties",
}: {
  firstTab?: TabName;
}): ReactNode {
  const t = useTexts(hostingTexts);
  const [name, setName] = useState(firstTab);
  const options = (Object.keys(TABS) as TabName[]).map((value) => ({
    value,
    label: t.tabs[value],
  }));
  const Tab = TABS[name];
  return (
    <Tab
      tabs={
        <Segments<TabName> options={options} value={name} onChange={setName} />
      }
    />
  );
}
