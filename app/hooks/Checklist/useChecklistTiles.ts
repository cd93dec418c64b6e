import { useState } from "react";
import { useStore } from "zustand";
import { countDoneItems, type ChecklistDraft } from "../../../domain/checklist/editChecklist";
import { CHECKLIST_TEMPLATES, TEMPLATE_CATEGORIES } from "../../../domain/checklist/templates";
import { sortByLastEdit } from "../../../domain/itinerary/sortByLastEdit";
import { checklistCategorySchema, type Checklist } from "../../../domain/schemas/checklist";
import { useAccount } from "../../contexts/RuntimeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useSaveAttempt } from "../Common/useSaveAttempt";
import { useSingleFlight } from "../Common/useSingleFlight";

/** The checklists of the selected trip, or the general ones, with the templates not yet used. */
export function useChecklistTiles() {
  const navigation = useAppNavigation();
  const { checklists, trips } = useAccount();
  const attemptSave = useSaveAttempt();
  const runSingleFlight = useSingleFlight();
  const { records, unreadableIds } = useStore(checklists.store);
  const tripById = useStore(trips.store, (state) => state.records);
  const [selectedTripId, selectTrip] = useState<string | null>(null);

  // A checklist whose trip is absent is listed as general, so that it stays reachable.
  const resolveTripId = (id: string | null) => (id !== null && id in tripById ? id : null);
  const tripId = resolveTripId(selectedTripId);
  const openChecklist = ({ id }: Checklist) =>
    navigation.navigate("Checklist", { checklistId: id });

  const createChecklist = (draft: Omit<ChecklistDraft, "itineraryId">) =>
    runSingleFlight(() =>
      attemptSave(checklists.addChecklist({ ...draft, itineraryId: tripId }).then(openChecklist)),
    );

  const storedTiles = Object.values(records)
    .filter(({ itineraryId }) => resolveTripId(itineraryId) === tripId)
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((checklist) => ({
      id: checklist.id,
      title: checklist.title,
      category: checklist.category,
      doneCount: countDoneItems(checklist),
      itemCount: checklist.items.length,
      onPress: () => openChecklist(checklist),
    }));
  const templateTiles = TEMPLATE_CATEGORIES.filter((category) =>
    storedTiles.every((tile) => tile.category !== category),
  ).map((category) => {
    const template = CHECKLIST_TEMPLATES[category];
    return {
      id: category,
      title: template.title,
      category,
      doneCount: 0,
      itemCount: template.itemTexts.length,
      onPress: () => createChecklist({ ...template, category }),
    };
  });

  return {
    trips: sortByLastEdit(tripById),
    tripId,
    selectTrip,
    tiles: checklistCategorySchema.options.flatMap((category) =>
      [...storedTiles, ...templateTiles].filter((tile) => tile.category === category),
    ),
    hasUnreadable: unreadableIds.length > 0,
    startEmptyChecklist: (title: string) =>
      createChecklist({ title, category: "other", itemTexts: [] }),
  };
}
