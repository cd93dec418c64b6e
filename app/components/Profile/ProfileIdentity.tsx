import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FOUNDING_REFERRER_BADGE } from "../../../domain/account/activeDays";
import type { Profile } from "../../../domain/schemas/profile";
import { RADIUS, SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { IconButton } from "../Common/IconButton";
import { Landscape } from "../Common/Landscape";
import { Tag } from "../Common/Tag";
import { NameSheet } from "./NameSheet";

interface ProfileIdentityProps {
  email: string | null;
  profile: Profile | null;
}

export function ProfileIdentity({ email, profile }: ProfileIdentityProps) {
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.avatar}>
        <Landscape kind="ranges" />
      </View>
      <View style={styles.text}>
        <AppText variant="title">{profile?.displayName || "Traveller"}</AppText>
        <AppText variant="label" tone="muted" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
        {profile?.badges.includes(FOUNDING_REFERRER_BADGE) && (
          <View style={styles.badge}>
            <Tag label="Founding Referrer" icon="ribbon" tone="warning" />
          </View>
        )}
      </View>
      {profile && (
        <IconButton icon="pencil" label="Edit name" onPress={() => setIsEditingName(true)} />
      )}
      {profile && isEditingName && (
        <NameSheet displayName={profile.displayName} onClose={() => setIsEditingName(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  avatar: { width: 64, height: 64, borderRadius: RADIUS.pill, overflow: "hidden" },
  text: { flex: 1 },
  badge: { alignItems: "flex-start", marginTop: SPACING.xs },
});
