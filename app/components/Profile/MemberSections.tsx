import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { RADIUS } from "../../constants/layout";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { Notice } from "../Common/Notice";
import { SectionHeader } from "../Common/SectionHeader";
import { Skeleton } from "../Common/Skeleton";
import { ProfileIdentity } from "./ProfileIdentity";
import { ReferralCard } from "./ReferralCard";
import { SessionExpiredNotice } from "./SessionExpiredNotice";
import { SubscriptionCard } from "./SubscriptionCard";

/** The part of Profile that needs an account: identity, subscription and referrals. */
export function MemberSections() {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { email } = useStore(useRuntime().session.store);
  const { profile, hasFetchFailed } = useStore(account.profile.store);

  const refreshAccount = useCallback(() => {
    void account.profile.refreshProfile();
    void account.premium.refreshStatus();
  }, [account]);
  useFocusEffect(refreshAccount);

  function renderReferrals() {
    if (profile) return <ReferralCard profile={profile} />;
    if (!isOnline) {
      return (
        <Notice icon="cloud-offline" message="Your referral code will show once you have signal." />
      );
    }
    if (!hasFetchFailed) return <Skeleton height={128} radius={RADIUS.card} />;
    return (
      <Notice
        tone="warning"
        message="Couldn't load your referral code."
        action={{ label: "Try again", icon: "refresh", onPress: refreshAccount }}
      />
    );
  }

  return (
    <>
      <ProfileIdentity email={email} profile={profile} />
      <SessionExpiredNotice />
      <SubscriptionCard />
      <SectionHeader title="Invite a friend" />
      {renderReferrals()}
    </>
  );
}
