import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET } from "../../constants/layout";
import { FACILITIES, FILTER_FACILITIES } from "../../constants/searchChips";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { describePass, describeResult, getResultStyle } from "./describeResult";
import type { ResultItem } from "./resultSections";
import { ResultTags } from "./ResultTags";

interface ResultRowProps {
  item: ResultItem;
  isInTrip: boolean;
  onOpen: (item: ResultItem) => void;
  onAdd: (item: ResultItem) => void;
}

export const ResultRow = memo(function ResultRow({
  item,
  isInTrip,
  onOpen,
  onAdd,
}: ResultRowProps) {
  const { result, origin, pass } = item;
  const description = describeResult(result, origin);
  const { icon, tone } = getResultStyle(result);
  const place = result.type === "place" ? result : null;
  const facilities = FILTER_FACILITIES.filter((facility) => place?.facilities.includes(facility));
  const facilityText = facilities.map((facility) => FACILITIES[facility].label).join(" · ");

  return (
    <ListRow
      testID="search-result"
      title={result.name}
      subtitle={pass ? describePass(pass) : description}
      icon={icon}
      tone={tone}
      onPress={() => onOpen(item)}
      trailing={
        isInTrip ? (
          <View accessible accessibilityLabel={`${result.name} is in the trip`} style={styles.tick}>
            <Icon name="checkmark-circle" size={28} tone="success" />
          </View>
        ) : (
          <IconButton
            icon="add"
            variant="tinted"
            label={`Add ${result.name}`}
            onPress={() => onAdd(item)}
          />
        )
      }
    >
      {[pass && description, facilityText].filter(Boolean).map((line) => (
        <AppText key={line} variant="caption" tone="muted">
          {line}
        </AppText>
      ))}
      {place && <ResultTags place={place} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  tick: { width: TOUCH_TARGET.standard, alignItems: "center" },
});
