import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Notice } from "../Common/Notice";

/** Renders only after the Auth SDK has lost the account's credentials. */
export function SessionExpiredNotice() {
  const navigation = useAppNavigation();
  const isExpired = useStore(useRuntime().session.store, (session) => session.isExpired);
  if (!isExpired) return null;
  return (
    <Notice
      tone="warning"
      title="Sign in again"
      message="Your trips are safe on this phone, but they aren't being backed up."
      onPress={() => navigation.navigate("SignIn")}
    />
  );
}
