import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../contexts/RuntimeContext";
import { useToast } from "../contexts/ToastContext";
import { useIsSignedIn } from "../hooks/SignIn/useIsSignedIn";
import type { RootStackParams } from "./routes";

const ANNOUNCEMENTS = {
  referral_ignored: "You already have an account. Referral codes are for new ones.",
  account_deleted: "Your account has been deleted.",
};
const SIGNED_IN_MESSAGES = {
  referral: ANNOUNCEMENTS.referral_ignored,
  signIn: "You're already signed in.",
};

/** Opens deep links, and a shared trip that waited for a sign-in. `navigation` is null until ready. */
export function useAppLinks(navigation: NavigationContainerRef<RootStackParams> | null): void {
  const { links, signIn } = useRuntime();
  const { showToast } = useToast();
  const { incomingLink, pendingShareToken } = useStore(links.store);
  const isSignedIn = useIsSignedIn();
  const announcement = useStore(signIn.store, (state) => state.announcement);

  useEffect(() => {
    if (!navigation || !incomingLink) return;
    const { kind, value } = incomingLink;
    links.clearIncomingLink();
    if (!isSignedIn) navigation.navigate("SignIn");

    if (kind === "sharedTrip") links.setPendingShareToken(value);
    else if (isSignedIn) showToast({ message: SIGNED_IN_MESSAGES[kind] });
    else if (kind === "referral") void signIn.setReferralCode(value);
    else void signIn.openSignInLink(value);
  }, [navigation, incomingLink, isSignedIn, links, signIn, showToast]);

  useEffect(() => {
    if (!navigation || !pendingShareToken || !isSignedIn) return;
    links.setPendingShareToken(null);
    navigation.navigate("SharedTrip", { token: pendingShareToken });
  }, [navigation, pendingShareToken, isSignedIn, links]);

  useEffect(() => {
    if (!announcement) return;
    signIn.setAnnouncement(null);
    showToast({ message: ANNOUNCEMENTS[announcement] });
  }, [announcement, signIn, showToast]);
}
