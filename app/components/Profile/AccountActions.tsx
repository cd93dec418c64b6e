import { useState } from "react";
import { View } from "react-native";
import { ListRow } from "../Common/ListRow";
import { SectionHeader } from "../Common/SectionHeader";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { SignOutDialog } from "./SignOutDialog";

export function AccountActions() {
  const [openDialog, setOpenDialog] = useState<"signOut" | "delete" | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <View>
      <SectionHeader title="Account" />
      <ListRow
        title="Sign out"
        icon="log-out"
        tone="neutral"
        trailing={null}
        onPress={() => setOpenDialog("signOut")}
      />
      <ListRow
        title="Delete account"
        icon="trash"
        tone="danger"
        titleTone="danger"
        trailing={null}
        divider={false}
        onPress={() => setOpenDialog("delete")}
      />
      {openDialog === "signOut" && <SignOutDialog onClose={closeDialog} />}
      {openDialog === "delete" && <DeleteAccountSheet onClose={closeDialog} />}
    </View>
  );
}
