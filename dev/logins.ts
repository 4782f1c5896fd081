export const TEST_PASSWORD = "commonkeep";

/** The demo's accounts. Each key is also the account's uid. */
export const TEST_LOGINS = {
  member: {
    email: "maya@example.com",
    displayName: "Maya Chen",
    description: "Resident, Maple Court HOA, 4B",
  },
  manager: {
    email: "dana@example.com",
    displayName: "Dana Whitfield",
    description: "Manager, Maple Court HOA",
  },
  provider: {
    email: "luis@example.com",
    displayName: "Luis Ortega",
    description: "Plumber, Ortega Plumbing",
  },
  secondProvider: {
    email: "bea@example.com",
    displayName: "Bea Winters",
    description: "Plumber, Brightwater Drains",
  },
  electrician: {
    email: "amara@example.com",
    displayName: "Amara Eze",
    description: "Electrician and HVAC, Eze Electric",
  },
  handyman: {
    email: "hank@example.com",
    displayName: "Hank Hale",
    description: "Handyman, Hale Home Repair",
  },
  neighbor: {
    email: "tom@example.com",
    displayName: "Tom Becker",
    description: "Resident, Maple Court HOA, 1C",
  },
  secondNeighbor: {
    email: "rosa@example.com",
    displayName: "Rosa Delgado",
    description: "Resident, Maple Court HOA, 2A",
  },
  boardMember: {
    email: "priya@example.com",
    displayName: "Priya Nair",
    description: "Board member who lives in 9C",
  },
  landlord: {
    email: "marcus@example.com",
    displayName: "Marcus Reed",
    description: "Manager, Oakline Rentals",
  },
  tenant: {
    email: "jordan@example.com",
    displayName: "Jordan Ellis",
    description: "Tenant, Oakline Lofts, 3A",
  },
  newManager: {
    email: "nora@example.com",
    displayName: "Nora Lindqvist",
    description: "Manager of an empty community",
  },
  newMember: {
    email: "sam@example.com",
    displayName: "Sam Okafor",
    description: "Resident of an empty community",
  },
  newProvider: {
    email: "nick@example.com",
    displayName: "Nick Petrov",
    description: "Plumber with no jobs, Northside Pipes",
  },
  pendingApplicant: {
    email: "elena@example.com",
    displayName: "Elena Marsh",
    description: "Application pending",
  },
  declinedApplicant: {
    email: "victor@example.com",
    displayName: "Victor Hahn",
    description: "Application declined",
  },
  platformAdmin: {
    email: "admin@example.com",
    displayName: "Platform Admin",
    description: "Admin console",
  },
} as const;

export type LoginName = keyof typeof TEST_LOGINS;
