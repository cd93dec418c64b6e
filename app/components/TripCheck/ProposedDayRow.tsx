import { StyleSheet, View } from "react-native";

import { formatDuration, formatKm } from "../../../domain/format/quantities";
import type { ProposedDay } from "../../../domain/schedule/splitIntoDays";
import { SPACING } from "../../constants/layout";
import { PLACE_CATEGORIES } from "../../constants/placeCategories";
import { ListRow } from "../Common/ListRow";
import { Tag } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";

const MIN_SHOWN_DETOUR_KM = 1;

interface ProposedDayRowProps {
  day: ProposedDay;
  driveNumber: number;
}

export function ProposedDayRow({ day, driveNumber }: ProposedDayRowProps) {
  const { label, night, distanceKm, durationMin, isOverLimit, hasEstimate } = day;
  const category = night && PLACE_CATEGORIES[night.place.category];
  const locality = night?.place.locality;
  return (
    <ListRow
      icon={category?.icon ?? "flag"}
      tone={night ? "success" : "neutral"}
      title={locality && !label.includes(locality) ? `${label}, ${locality}` : label}
      subtitle={`Drive ${driveNumber} · ${formatKm(distanceKm)} · ${formatDuration(durationMin)}`}
    >
      <View style={styles.tags}>
        <TagRow>
          <Tag label={category?.label ?? "Your stop"} tone={night ? "success" : "neutral"} />
          {night && !night.isPreferred && <Tag label="Not your usual style" tone="info" />}
          {night && night.detourKm >= MIN_SHOWN_DETOUR_KM && (
            <Tag label={`About ${formatKm(night.detourKm)} off the route`} />
          )}
          {isOverLimit && (
            <Tag
              icon="warning"
              tone="warning"
              label={
                hasEstimate ? "Over the limit: road not known yet" : "Over the limit: no stop found"
              }
            />
          )}
        </TagRow>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: SPACING.xs },
});
