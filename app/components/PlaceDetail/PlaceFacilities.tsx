import { StyleSheet, View } from "react-native";
import type { Place } from "../../../domain/schemas/place";
import { CAMP_CATEGORIES } from "../../../domain/search/placeAccess";
import { SPACING } from "../../constants/layout";
import { FACILITIES } from "../../constants/searchChips";
import { AppText } from "../Common/AppText";
import { SectionHeader } from "../Common/SectionHeader";
import { Tag, type TagProps } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";

interface PlaceFacilitiesProps {
  place: Place;
}

function listTags({ category, free, emergencyDepartment, facilities }: Place): TagProps[] {
  const tags: TagProps[] = facilities.map((facility) => FACILITIES[facility]);
  if (emergencyDepartment) {
    tags.unshift({ label: "Emergency department", icon: "medkit", tone: "success" });
  }
  if (free) tags.unshift({ label: "Free", icon: "pricetag", tone: "success" });
  else if (free === false) tags.unshift({ label: "Fees apply", icon: "pricetag" });
  else if (CAMP_CATEGORIES.includes(category)) {
    tags.unshift({ label: "Price not listed", icon: "pricetag" });
  }
  return tags;
}

export function PlaceFacilities({ place }: PlaceFacilitiesProps) {
  const tags = listTags(place);
  if (tags.length === 0 && place.category !== "rest_area") return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Facilities" />
      {tags.length > 0 && (
        <TagRow>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </TagRow>
      )}
      <AppText variant="label" tone="muted">
        {place.facilities.length > 0
          ? "These are the ones listed. There may be others."
          : "Toilets, water and showers aren't listed."}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
