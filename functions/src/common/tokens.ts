import { createHash, randomBytes, randomInt } from "node:crypto";
import { CODE_ALPHABET, CODE_LENGTH } from "../../../domain/account/codes";

/** A random code that a person can type. */
export function generateCode(): string {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join("");
}

/** 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashText(text: string, encoding: "hex" | "base64url" = "hex"): string {
  return createHash("sha256").update(text).digest(encoding);
}
