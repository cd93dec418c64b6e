import { useState } from "react";
import { View } from "react-native";
import { formatBytes } from "../../domain/format/quantities";
import { FREE_OFFLINE_REGION_LIMIT, LOW_STORAGE_BYTES } from "../../domain/limits";
import { sumBy } from "../../domain/numbers";
import { EmptyState } from "../components/Common/EmptyState";
import { GradientCard } from "../components/Common/GradientCard";
import { Header } from "../components/Common/Header";
import { Notice } from "../components/Common/Notice";
import { Screen } from "../components/Common/Screen";
import { SectionHeader } from "../components/Common/SectionHeader";
import { DownloadRow } from "../components/Downloads/DownloadRow";
import { DownloadSheet } from "../components/Downloads/DownloadSheet";
import { SharedDataRows } from "../components/Downloads/SharedDataRows";
import { useCatalogBytes } from "../hooks/Downloads/useCatalogBytes";
import { useDownloadList } from "../hooks/Downloads/useDownloadList";
import { useFreeBytes } from "../hooks/Downloads/useFreeBytes";
import { useTrip } from "../hooks/Itinerary/useTrip";
import { useIsPremium } from "../hooks/Paywall/useIsPremium";
import { useAppNavigation } from "../navigation/useAppNavigation";

export function DownloadsScreen() {
  const navigation = useAppNavigation();
  const items = useDownloadList();
  const { roadsBytes, placesBytes } = useCatalogBytes();
  const freeBytes = useFreeBytes();
  const isPremium = useIsPremium();
  const [openTripId, setOpenTripId] = useState<string>();
  const openTrip = useTrip(openTripId);
  const mapBytes = sumBy(items, ({ status }) => status.region?.sizeBytes ?? 0);

  return (
    <Screen
      scroll
      testID="downloads-screen"
      header={
        <Header title="Downloads" subtitle="Trips saved for no signal" onBack={navigation.goBack} />
      }
    >
      {items.length > 0 && (
        <GradientCard
          icon="phone-portrait"
          overline="Your downloads use"
          title={formatBytes(mapBytes + roadsBytes + placesBytes)}
          message={freeBytes === null ? undefined : `${formatBytes(freeBytes)} free on this phone`}
        />
      )}
      {freeBytes !== null && freeBytes < LOW_STORAGE_BYTES && (
        <Notice
          tone="warning"
          title="This phone is low on space"
          message={`Less than ${formatBytes(LOW_STORAGE_BYTES)} is free, so a download may not fit.`}
        />
      )}
      {items.length === 0 ? (
        <EmptyState
          compact
          landscape="dunes"
          title="No trips downloaded"
          message="Open a trip and tap the cloud button before you leave signal."
          action={{
            label: "Go to Trips",
            onPress: () => navigation.popTo("Home", { screen: "Trips" }),
          }}
        />
      ) : (
        <View>
          <SectionHeader
            title="Trips"
            detail={isPremium ? undefined : `Free plan: ${FREE_OFFLINE_REGION_LIMIT} at a time`}
          />
          {items.map((item) => (
            <DownloadRow key={item.tripId} item={item} onOpen={setOpenTripId} />
          ))}
        </View>
      )}
      <SharedDataRows />
      {openTrip && <DownloadSheet trip={openTrip} onClose={() => setOpenTripId(undefined)} />}
    </Screen>
  );
}
