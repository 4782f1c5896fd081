import type { OperationInput } from "@commonkeep/domain/operations";
import { DateTime } from "luxon";
import type { LoginName } from "../logins";
import type { SeedContext } from "./seedContext";

interface SeedProvider extends Omit<OperationInput<"saveProviderProfile">, "insuranceExpiry"> {
  login: LoginName;
  insuredDayCount: number;
}

const PROVIDERS: SeedProvider[] = [
  {
    login: "provider",
    businessName: "Ortega Plumbing",
    trades: ["plumber"],
    address: "88 Pecan Street, Austin",
    radiusKm: 40,
    licenceNo: "M-40218",
    insuredDayCount: 290,
  },
  {
    login: "secondProvider",
    businessName: "Brightwater Drains",
    trades: ["plumber", "pool"],
    address: "2150 Barton Springs Road, Austin",
    radiusKm: 25,
    licenceNo: "M-38764",
    insuredDayCount: 170,
  },
  {
    login: "electrician",
    businessName: "Eze Electric",
    trades: ["electrician", "hvac", "appliance"],
    address: "604 Cesar Chavez Street, Austin",
    radiusKm: 35,
    licenceNo: "TECL-29941",
    insuredDayCount: 330,
  },
  {
    login: "handyman",
    businessName: "Hale Home Repair",
    trades: ["handyman", "carpenter", "painter", "locksmith"],
    address: "17 Juniper Lane, Austin",
    radiusKm: 15,
    licenceNo: "HR-11507",
    insuredDayCount: 21,
  },
  {
    login: "newProvider",
    businessName: "Northside Pipes",
    trades: ["plumber"],
    address: "4410 Burnet Road, Austin",
    radiusKm: 12,
    licenceNo: "M-45102",
    insuredDayCount: 360,
  },
];

export async function seedProviders(seed: SeedContext): Promise<void> {
  await Promise.all(
    PROVIDERS.map(async ({ login, insuredDayCount, ...profile }) => {
      const insuranceExpiry = DateTime.now().plus({ days: insuredDayCount }).toISODate();
      await seed.call(login, "saveProviderProfile", { ...profile, insuranceExpiry });
      await seed.call(login, "createPayoutAccount", {});
    }),
  );
}
