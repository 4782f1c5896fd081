import { z } from "zod";
import type { InviteCode, Organization } from "./documents";

/** Omits 0, O, 1, I, L and U, which are misread as each other or as V. */
export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
export const INVITE_CODE_LENGTH = 10;
export const MANAGER_CODE_LIFETIME_DAYS = 7;

const MAX_PASTED_LENGTH = 500;

/** Returns the code in `text` without spaces or dashes, in upper case. `text` may also hold a join link. */
export function normalizeInviteCode(text: string): string {
  const codeText = /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;
  return codeText
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

/** A code as typed or pasted, parsed to its document id. It may name a code that does not exist. */
export const inviteCodeSchema = z
  .string()
  .max(MAX_PASTED_LENGTH)
  .transform(normalizeInviteCode)
  .pipe(z.string().min(1).max(MAX_PASTED_LENGTH));

/** Formats a normalized `code` for display: `"7KQ4M-XW92D"`. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

/** Returns the deep link that opens the join screen with `code` filled in. */
export function buildJoinLink(code: string): string {
  return `commonkeep://join?code=${code}`;
}

/** A manager's code also requires that its creator is still a manager. */
export function isInviteCodeUsable(
  inviteCode: InviteCode,
  { managerIds }: Organization,
  now: Date,
): boolean {
  if (inviteCode.status !== "active") return false;
  if (inviteCode.expiresAt && inviteCode.expiresAt <= now) return false;
  return inviteCode.role === "member" || managerIds.includes(inviteCode.createdById);
}
