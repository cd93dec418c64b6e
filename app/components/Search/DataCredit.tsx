import { StyleSheet, View } from "react-native";
import { formatDateWithYear } from "../../../domain/format/dates";
import { SPACING } from "../../constants/layout";
import { useCatalogManifest } from "../../hooks/Catalog/useCatalogManifest";
import { AppText } from "../Common/AppText";

/** The age and the attribution of the places. */
export function DataCredit() {
  const manifest = useCatalogManifest();
  const dataDate = manifest?.dataDate;
  const age = dataDate
    ? `Listings date from ${formatDateWithYear(dataDate)} or earlier.`
    : "Some listings may be years old.";
  return (
    <View style={styles.credit}>
      <AppText variant="caption" tone="muted">
        {age} Places close and change, so ring ahead before you rely on one.
      </AppText>
      {manifest && (
        <AppText variant="caption" tone="muted">
          {manifest.attribution}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { gap: SPACING.sm },
});
