import type { User } from "@commonkeep/domain/accounts/documents";
import { createRefusal } from "../core/refusals";

/** Returns the caller's `user`, or refuses with `forbidden` if it is missing or a provider, who holds no membership. */
export function requireJoinableUser(user: User | undefined): User {
  if (!user) throw createRefusal("forbidden", "The caller has no user profile");
  if (user.role === "provider") {
    throw createRefusal("forbidden", "A provider account cannot hold a membership");
  }
  return user;
}
