export const TRADES = [
  "plumber",
  "electrician",
  "hvac",
  "appliance",
  "handyman",
  "carpenter",
  "painter",
  "roofer",
  "locksmith",
  "pest_control",
  "landscaper",
  "pool",
  "elevator",
  "cleaner",
] as const;
export type Trade = (typeof TRADES)[number];

export const CATEGORIES = [
  "plumbing",
  "electrical",
  "hvac",
  "appliance",
  "structural",
  "doors_windows",
  "roofing",
  "pests",
  "grounds",
  "pool",
  "elevator",
  "cleaning",
  "safety",
  "other",
] as const;
export type Category = (typeof CATEGORIES)[number];

/** Ordered from least to most urgent. */
export const URGENCIES = ["low", "normal", "high", "emergency"] as const;
export type Urgency = (typeof URGENCIES)[number];
