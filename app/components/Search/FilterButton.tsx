import { Chip } from "../Common/Chip";
import { IconButton } from "../Common/IconButton";

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function FilterButton({ activeCount, onPress }: FilterButtonProps) {
  if (activeCount === 0) return <IconButton icon="options" label="Filters" onPress={onPress} />;
  return (
    <Chip
      selected
      icon="options"
      label={String(activeCount)}
      accessibilityLabel={`Filters, ${activeCount} on`}
      onPress={onPress}
    />
  );
}
