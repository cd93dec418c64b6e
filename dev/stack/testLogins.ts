import { createAccount } from "./accounts";

export const TEST_LOGINS = { free: "free@example.com", premium: "premium@example.com" };

export async function createTestLogins(): Promise<void> {
  await createAccount({ email: TEST_LOGINS.free });
  await createAccount({ email: TEST_LOGINS.premium, isPremium: true });
}
