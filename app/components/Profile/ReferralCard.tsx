import { StyleSheet, View } from "react-native";
import {
  FOUNDING_REFERRER_BADGE,
  QUALIFYING_ACTIVE_DAY_COUNT,
} from "../../../domain/account/activeDays";
import { formatCode } from "../../../domain/account/codes";
import { buildWebLink } from "../../../domain/account/links";
import type { Profile } from "../../../domain/schemas/profile";
import { SPACING } from "../../constants/layout";
import { useServices } from "../../contexts/RuntimeContext";
import { useTextSharing } from "../../hooks/Common/useTextSharing";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { ProgressBar } from "../Common/ProgressBar";
import { StatRow } from "../Common/StatRow";

interface ReferralCardProps {
  profile: Profile;
}

export function ReferralCard({ profile: { referralCode, referrals, badges } }: ReferralCardProps) {
  const { linkOrigin } = useServices();
  const shareText = useTextSharing();
  const { referredCount, qualifiedCount, leadingActiveDays } = referrals;
  const progressLabel = `Next friend: ${leadingActiveDays} of ${QUALIFYING_ACTIVE_DAY_COUNT} active days`;

  function shareCode() {
    const link = buildWebLink(linkOrigin, { kind: "referral", value: referralCode });
    void shareText(
      `I plan my outback trips with Saltbush. Use my code ${referralCode} when you sign up: ${link}`,
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.codeRow}>
        <View>
          <AppText variant="caption" tone="muted">
            Your referral code
          </AppText>
          <AppText
            variant="title"
            tone="primary"
            selectable
            testID="referral-code"
            style={styles.code}
          >
            {formatCode(referralCode)}
          </AppText>
        </View>
        <Button
          label="Share"
          accessibilityLabel="Share referral code"
          icon="share-outline"
          size="small"
          onPress={shareCode}
        />
      </View>
      {referredCount > 0 && (
        <StatRow
          stats={[
            { value: String(referredCount), label: "Friends referred" },
            { value: String(qualifiedCount), label: `Reached ${QUALIFYING_ACTIVE_DAY_COUNT} days` },
          ]}
        />
      )}
      {leadingActiveDays !== null && (
        <View style={styles.progress}>
          <AppText variant="labelStrong">{progressLabel}</AppText>
          <ProgressBar
            progress={leadingActiveDays / QUALIFYING_ACTIVE_DAY_COUNT}
            label={progressLabel}
          />
        </View>
      )}
      {!badges.includes(FOUNDING_REFERRER_BADGE) && (
        <AppText variant="label" tone="muted">
          {referredCount === 0 && "No friends referred yet. "}When a friend has used Saltbush on{" "}
          {QUALIFYING_ACTIVE_DAY_COUNT} days, you earn the Founding Referrer badge.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  codeRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  code: { letterSpacing: 1 },
  progress: { gap: SPACING.sm },
});
