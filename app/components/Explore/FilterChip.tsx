import { useState } from "react";
import { View } from "react-native";

import { Chip } from "../Common/Chip";
import { Icon } from "../Common/Icon";
import { ListRow } from "../Common/ListRow";
import { Sheet } from "../Common/Sheet";

interface FilterOption<Value> {
  value: Value | null;
  label: string;
  /** Shown on the chip in place of `label`. */
  shortLabel?: string;
  description?: string;
}

interface FilterChipProps<Value> {
  name: string;
  title: string;
  options: FilterOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that shows a filter's value and opens its options. */
export function FilterChip<Value>({
  name,
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const activeOption =
    value === null ? undefined : options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={activeOption?.shortLabel ?? activeOption?.label ?? name}
        accessibilityLabel={activeOption ? `${name}: ${activeOption.label}` : name}
        selected={Boolean(activeOption)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View>
          {options.map((option, index) => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={option.label}
                title={option.label}
                subtitle={option.description}
                titleTone={isSelected ? "primary" : "default"}
                accessibilityLabel={isSelected ? `${option.label}, selected` : option.label}
                trailing={isSelected && <Icon name="checkmark-circle" size={24} tone="primary" />}
                divider={index < options.length - 1}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
