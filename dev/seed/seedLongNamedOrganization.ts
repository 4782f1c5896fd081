import type { SeedContext } from "./seedContext";
import { seedAccount } from "./seedOrganizations";

const LONG_NAME =
  "The Reserve at Barton Creek Wilderness Condominium Owners' Association, Phase II";

/** Creates an approved organization whose texts are all very long, managed by a new account `uid`. */
export async function seedLongNamedOrganization(seed: SeedContext, uid: string) {
  await seedAccount(seed, uid, "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh", "manager");
  const result = await seed.call(uid, "submitApplication", {
    name: LONG_NAME,
    type: "association",
    address: "12800 North Capital of Texas Highway Frontage Road, West Lake Hills, TX 78746",
  });
  await seed.call("platformAdmin", "reviewApplication", {
    orgId: result.orgId,
    decision: "approved",
  });
  return result;
}

/** Like `seedLongNamedOrganization`, opened by its manager, and with a new resident `memberId`. */
export async function seedLongNamedCommunity(
  seed: SeedContext,
  managerId: string,
  memberId: string,
) {
  const { orgId, propertyId } = await seedLongNamedOrganization(seed, managerId);
  await seed.call(managerId, "closeApplication", { orgId });
  await seedAccount(seed, memberId, "Bartholomew Alexander Vandenberghe-Oyelaran III", "member");
  const { code } = await seed.call(managerId, "createInviteCode", { orgId, role: "member" });
  await seed.call(memberId, "joinOrganization", { code, unit: "Penthouse 1204B" });
  return { orgId, propertyId };
}
