import type { UserIdentifier, UserRecord } from "firebase-admin/auth";
import { getAdminAuth } from "../common/firebase";

export async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | null> {
  const { users } = await getAdminAuth().getUsers([identifier]);
  return users[0] ?? null;
}
