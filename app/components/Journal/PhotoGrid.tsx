import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { PhotoViewer } from "./PhotoViewer";

const CELL_PADDING = 3;

interface PhotoGridProps {
  photoKeys: readonly string[];
  /** Further photos are counted on the last thumbnail. The viewer shows them all. */
  maxThumbnailCount?: number;
  /** Adds a remove button to the viewer. */
  onRemove?(photoKey: string): void;
}

/** Thumbnails in three columns. Each opens the full-screen viewer. */
export function PhotoGrid({ photoKeys, maxThumbnailCount = Infinity, onRemove }: PhotoGridProps) {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const shownKeys = photoKeys.slice(0, maxThumbnailCount);

  return (
    <View style={styles.grid}>
      {shownKeys.map((photoKey, index) => (
        <View key={photoKey} style={styles.cell}>
          <PhotoThumbnail
            photoKey={photoKey}
            index={index}
            hiddenCount={index === shownKeys.length - 1 ? photoKeys.length - shownKeys.length : 0}
            onPress={setViewedIndex}
          />
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={viewedIndex}
          onRemove={onRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "33.33%", padding: CELL_PADDING },
});
