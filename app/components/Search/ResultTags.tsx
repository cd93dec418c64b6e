import { StyleSheet, View } from "react-native";
import type { Place } from "../../../domain/schemas/place";
import { findAccessRestriction } from "../../../domain/search/placeAccess";
import { findHospitalCaution } from "../../../domain/search/placeCautions";
import { SPACING } from "../../constants/layout";
import { Tag, type TagProps } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";
import { HOSPITAL_CAUTION_LABELS, RESTRICTION_LABELS } from "./describeResult";

interface ResultTagsProps {
  place: Place;
}

/** What would change a traveller's choice between two rows. Renders nothing for most places. */
export function ResultTags({ place }: ResultTagsProps) {
  const tags: TagProps[] = [];
  const restriction = findAccessRestriction(place);
  const hospitalCaution = findHospitalCaution(place);
  if (place.free && place.category !== "free_camp") tags.push({ label: "Free", tone: "success" });
  if (restriction) tags.push({ label: RESTRICTION_LABELS[restriction], tone: "warning" });
  if (hospitalCaution)
    tags.push({ label: HOSPITAL_CAUTION_LABELS[hospitalCaution], tone: "warning" });
  if (tags.length === 0) return null;
  return (
    <View style={styles.tags}>
      <TagRow>
        {tags.map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </TagRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: SPACING.xs },
});
