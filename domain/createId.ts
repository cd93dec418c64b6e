import uuid from "react-native-uuid";

/** A record id. Not cryptographically random: never use it as a secret. */
export function createId(): string {
  return uuid.v4();
}
