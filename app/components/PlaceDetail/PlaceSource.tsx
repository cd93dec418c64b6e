import { StyleSheet, View } from "react-native";
import type { SearchResult } from "../../../domain/schemas/search";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { SectionHeader } from "../Common/SectionHeader";
import { DataCredit } from "../Search/DataCredit";

/** Matched against each part of a place's `source`, in order. */
const SOURCE_NAMES: [RegExp, string][] = [
  [/^osm2021$/, "OpenStreetMap (2021)"],
  [/^osm/, "OpenStreetMap"],
  [/^aihw$/, "Australian Institute of Health and Welfare"],
  [/^overture$/, "Overture Maps"],
  [/^gazetteer/, "The state or territory's register of place names"],
  [/^geonames$/, "GeoNames"],
  [/^wikidata$/, "Wikidata"],
];

function getSourceName(source: string): string {
  return SOURCE_NAMES.find(([pattern]) => pattern.test(source))?.[1] ?? "Saltbush";
}

interface PlaceSourceProps {
  result: SearchResult;
}

export function PlaceSource({ result }: PlaceSourceProps) {
  if (result.type === "coordinates") return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Source" />
      {result.type === "place" && (
        <AppText>{result.source.split(";").map(getSourceName).join(" and ")}</AppText>
      )}
      <DataCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
