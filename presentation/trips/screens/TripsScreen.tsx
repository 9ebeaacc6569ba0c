import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/components/AppText";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { useIsOffered } from "@/presentation/hooks/useIsOffered";
import { useTexts } from "@/presentation/hooks/useTexts";
import { TripTimeline } from "../components/TripTimeline";
import { useTrips } from "../hooks/useTrips";
import { tripTexts } from "../trips.texts";

export function TripsScreen(): ReactNode {
  const t = useTexts(tripTexts);
  const trips = useTrips();
  const [label, route] = useIsOffered("flights")
    ? [t.findFlight, "/flights"]
    : [t.findStay, "/stays"];
  return (
    <ListScreen
      place="tab"
      title={t.title}
      list={trips}
      empty={{
        icon: "airplane",
        title: t.empty,
        detail: t.emptyDetail,
        action: { label, onPress: () => router.push(route) },
      }}
      renderItem={(trip, index) => (
        <View className="gap-2">
          {trip.isUpcoming !== trips.data?.[index - 1]?.isUpcoming && (
            <AppText
              role="heading"
              aria-level={2}
              variant="label"
              color="muted"
              className={index > 0 ? "pt-3" : ""}
            >
              {trip.isUpcoming ? t.upcoming : t.earlier}
            </AppText>
          )}
          <TripTimeline trip={trip} />
        </View>
      )}
    />
  );
}
