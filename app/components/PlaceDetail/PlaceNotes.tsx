import { StyleSheet, View } from "react-native";
import type { SearchResult } from "../../../domain/schemas/search";
import { listNoteSentences } from "../../../domain/search/placeCautions";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { SectionHeader } from "../Common/SectionHeader";

interface PlaceNotesProps {
  result: SearchResult;
}

export function PlaceNotes({ result }: PlaceNotesProps) {
  const sentences = listNoteSentences(result);
  if (sentences.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Good to know" />
      <AppText>{sentences.join("\n")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
