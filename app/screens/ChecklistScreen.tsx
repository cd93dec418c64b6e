import { useRef } from "react";
import type { FlatList } from "react-native";
import { useStore } from "zustand";
import type { ChecklistItem } from "../../domain/schemas/checklist";
import { AddItemField } from "../components/Checklist/AddItemField";
import { ChecklistItems } from "../components/Checklist/ChecklistItems";
import { ChecklistMenu } from "../components/Checklist/ChecklistMenu";
import { ChecklistProgress } from "../components/Checklist/ChecklistProgress";
import { QuantityNotice } from "../components/Checklist/QuantityNotice";
import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { useAccount } from "../contexts/RuntimeContext";
import { useTrip } from "../hooks/Itinerary/useTrip";
import type { RootScreenProps } from "../navigation/routes";

export function ChecklistScreen({ navigation, route }: RootScreenProps<"Checklist">) {
  const { checklists } = useAccount();
  const checklist = useStore(checklists.store, (state) => state.records[route.params.checklistId]);
  const trip = useTrip(checklist?.itineraryId ?? undefined);
  const listRef = useRef<FlatList<ChecklistItem>>(null);

  if (!checklist) {
    return (
      <Screen scroll header={<Header title="Checklist" onBack={navigation.goBack} />}>
        <EmptyState
          landscape="plain"
          title="This checklist has been deleted"
          action={{ label: "Back to Safety", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const { category } = checklist;
  const scrollToEnd = () => requestAnimationFrame(() => listRef.current?.scrollToEnd());
  return (
    <Screen
      testID="checklist-screen"
      header={
        <Header
          title={checklist.title}
          subtitle={trip?.title ?? "General checklist"}
          onBack={navigation.goBack}
          right={<ChecklistMenu checklist={checklist} />}
        />
      }
      footer={<AddItemField checklist={checklist} onAdded={scrollToEnd} />}
    >
      <ChecklistItems
        checklist={checklist}
        listRef={listRef}
        header={
          <>
            {checklist.items.length > 0 && <ChecklistProgress checklist={checklist} />}
            {trip && (category === "water" || category === "fuel") && (
              <QuantityNotice checklist={checklist} category={category} trip={trip} />
            )}
          </>
        }
      />
    </Screen>
  );
}
