import { useMutation } from "@tanstack/react-query";
import { deleteAccountContract } from "../../../domain/schemas/profile";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { assertSignedIn } from "../../services/RemoteCollection";

/** Deletes the account on the server. The phone's copy is erased only after that succeeds. */
export function useAccountDeletion() {
  const { services, backend, session, signIn } = useRuntime();
  const account = useAccount();
  return useMutation({
    gcTime: 0,
    async mutationFn() {
      const userId = await assertSignedIn(services.firebase, account.accountId);
      await backend.call(deleteAccountContract, { userId });
      // Signing out first stops the account's controllers, so that none writes after the erase.
      await session.signOut();
      await account.eraseLocalData();
      signIn.setAnnouncement("account_deleted");
    },
  });
}
