import { expireOffers } from "@commonkeep/functions/dispatch/expireOffers";
import { backdateSeed } from "./backdateSeed";
import { seedApprovedRequest } from "./seedApprovedRequest";
import type { SeedContext } from "./seedContext";
import { backdateByWorkingHours } from "./workingHours";

const PLUMBING = { category: "plumbing", suggestedTrade: "plumber" } as const;

async function seedOwnTechnicians(seed: SeedContext): Promise<void> {
  const { orgId } = await seed.getMembership("manager");
  const invite = await seed.call("manager", "getTechnicianInviteCode", { orgId });
  await backdateSeed(seed, 24 * 20).call("provider", "redeemTechnicianInvite", invite);
  await seed.call("manager", "setProviderPreferred", {
    orgId,
    providerId: "electrician",
    isPreferred: true,
  });
}

async function seedOpenOffers(seed: SeedContext): Promise<void> {
  const requestId = await seedApprovedRequest(seed, {
    reporter: "boardMember",
    manager: "manager",
    title: "Vanity drain drips",
    locationInUnit: "Bathroom",
    description:
      "Water drips under the sink whenever it drains. The cabinet floor is starting to swell.",
    artNames: ["sink-leak", "ceiling-stain"],
    classification: { ...PLUMBING, urgency: "high" },
  });
  const {
    offerIds: [, , declinedOfferId = ""],
  } = await seed.call("manager", "sendOffers", {
    requestId,
    providerIds: ["provider", "secondProvider", "handyman"],
    capAmount: "150.00",
    note: "Visitor parking is behind the clubhouse. Weekday mornings suit the resident best.",
  });
  await seed.call("handyman", "declineOffer", {
    offerId: declinedOfferId,
    reason: "Fully booked this week",
  });
}

async function seedLandlordOffer(seed: SeedContext): Promise<void> {
  const requestId = await seedApprovedRequest(seed, {
    reporter: "tenant",
    manager: "landlord",
    title: "Shower drains slowly",
    locationInUnit: "Bathroom",
    description: "The shower drain is so slow that I stand in water after two minutes.",
    artNames: ["faucet"],
    classification: { ...PLUMBING, urgency: "normal" },
  });
  await seed.call("landlord", "sendOffers", {
    requestId,
    providerIds: ["provider", "secondProvider"],
  });
}

/** The last offer expires just before the seed's clock. */
async function seedUnacceptedOffers(seed: SeedContext): Promise<void> {
  const offerSeed = backdateSeed(seed, 24.1);
  const requestId = await seedApprovedRequest(offerSeed, {
    reporter: "secondNeighbor",
    manager: "manager",
    title: "Laundry room drain is clogged",
    unit: "",
    locationInUnit: "Laundry room",
    description:
      "The floor drain in the laundry room is clogged, and a puddle forms when two washers run.",
    classification: { ...PLUMBING, urgency: "normal" },
  });
  const {
    offerIds: [, declinedOfferId = ""],
  } = await offerSeed.call("manager", "sendOffers", {
    requestId,
    providerIds: ["provider", "secondProvider"],
    capAmount: "80.00",
  });
  await backdateSeed(seed, 23).call("secondProvider", "declineOffer", {
    offerId: declinedOfferId,
    reason: "The limit is too low",
  });
  await expireOffers(seed);
}

export async function seedDispatch(seed: SeedContext): Promise<void> {
  await seedOwnTechnicians(seed);
  await seedUnacceptedOffers(backdateByWorkingHours(seed, 3));
  await seedLandlordOffer(backdateByWorkingHours(seed, 3));
  await seedOpenOffers(backdateByWorkingHours(seed, 0.3));
}
