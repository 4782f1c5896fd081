import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from "@commonkeep/domain/organizations/inviteCodes";
import { randomInt } from "node:crypto";

/** Returns a normalized code with 49 bits of cryptographic randomness. */
export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join("");
}
