import { useRef } from "react";
import { View } from "react-native";

import type { ButtonAction } from "./Button";
import { ListRow } from "./ListRow";
import { runAfterModalDismissal } from "./runAfterModalDismissal";
import { Sheet } from "./Sheet";

export interface SheetAction extends ButtonAction {
  subtitle?: string;
  destructive?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const isActionPending = useRef(false);

  function runAction(action: SheetAction) {
    // A second tap can arrive before the sheet has closed.
    if (isActionPending.current) return;
    isActionPending.current = true;
    sheetProps.onClose();
    runAfterModalDismissal(() => {
      isActionPending.current = false;
      action.onPress();
    });
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            tone={action.destructive ? "danger" : "primary"}
            titleTone={action.destructive ? "danger" : "default"}
            accessibilityLabel={action.label}
            trailing={null}
            divider={false}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
