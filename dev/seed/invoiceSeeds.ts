import type { InvoiceStatus } from "@commonkeep/domain/invoices/documents";
import type { LoginName } from "../logins";

export interface InvoiceSeed {
  /** The resident, which also selects the organization. */
  reporter: "member" | "neighbor" | "secondNeighbor" | "boardMember" | "tenant";
  provider: LoginName;
  title: string;
  description: string;
  lines: [desc: string, qty: string, unitPrice: string][];
  rating?: number;
  /** `revised` is disputed and resubmitted with one unit less on its first line; `voided` is disputed and closed. */
  outcome: InvoiceStatus | "revised" | "voided";
  age: { months?: number; workingHours: number };
  /** For an organization with several properties: a common area of this one. */
  propertyName?: string;
  capAmount?: string;
  notes?: string;
  disputeReason?: string;
  artName?: string;
}

/** Oldest first, so that invoice numbers ascend with time. */
export const INVOICE_SEEDS: InvoiceSeed[] = [
  {
    reporter: "neighbor",
    provider: "provider",
    title: "Shower cartridge",
    description: "The shower keeps dripping after the handle is turned off.",
    lines: [
      ["Labor", "1.5", "95.00"],
      ["Shower cartridge", "1", "48.90"],
    ],
    rating: 5,
    outcome: "paid",
    age: { months: 5, workingHours: 7 },
  },
  {
    reporter: "tenant",
    provider: "electrician",
    title: "Air conditioner capacitor",
    description: "The air conditioner hums but the outdoor fan does not turn.",
    lines: [
      ["Service call", "1", "89.00"],
      ["Dual run capacitor", "1", "164.00"],
    ],
    rating: 5,
    outcome: "paid",
    age: { months: 5, workingHours: 3 },
  },
  {
    reporter: "secondNeighbor",
    provider: "secondProvider",
    title: "Laundry drain backup",
    description: "The laundry drain is slow and the sink fills during the spin cycle.",
    lines: [
      ["Hydro jetting", "1", "385.00"],
      ["Camera inspection", "1", "120.00"],
    ],
    rating: 4,
    outcome: "paid",
    age: { months: 4, workingHours: 6 },
  },
  {
    reporter: "tenant",
    provider: "handyman",
    title: "Mailbox lock",
    propertyName: "Cedar Row",
    description: "The lock on the shared mailbox door is stuck and the key will not turn.",
    lines: [
      ["Labor", "2", "65.00"],
      ["Cam lock", "2", "18.75"],
    ],
    rating: 4,
    outcome: "paid",
    age: { months: 4, workingHours: 2 },
  },
  {
    reporter: "boardMember",
    provider: "handyman",
    title: "Balcony door rollers",
    description: "The sliding balcony door drags and jumps off its track.",
    lines: [
      ["Labor", "3", "65.00"],
      ["Door rollers", "2", "31.40"],
    ],
    rating: 3,
    outcome: "paid",
    age: { months: 3, workingHours: 7.5 },
  },
  {
    reporter: "tenant",
    provider: "provider",
    title: "Outdoor faucet",
    propertyName: "Elm Street Duplex",
    description: "The outdoor faucet by the driveway drips at the handle.",
    lines: [
      ["Trip charge", "1", "65.00"],
      ["Labor", "2", "95.00"],
      ["Hose bibb", "1", "42.15"],
    ],
    rating: 5,
    outcome: "paid",
    age: { months: 3, workingHours: 4 },
  },
  {
    reporter: "member",
    provider: "electrician",
    title: "Bathroom fan",
    description: "The bathroom fan rattles and its light switch has stopped working.",
    lines: [
      ["Electrician", "3.5", "110.00"],
      ["Quiet exhaust fan", "1", "189.99"],
    ],
    rating: 5,
    outcome: "paid",
    age: { months: 2, workingHours: 5 },
  },
  {
    reporter: "tenant",
    provider: "secondProvider",
    title: "Garbage disposal",
    description: "The garbage disposal under the sink is jammed and hums.",
    lines: [
      ["Labor", "2", "88.00"],
      ["Disposal, 3/4 hp", "1", "219.00"],
    ],
    rating: 5,
    outcome: "paid",
    age: { months: 2, workingHours: 1 },
  },
  {
    reporter: "secondNeighbor",
    provider: "provider",
    title: "Toilet rebuild",
    description: "The toilet runs all night and the tank refills every few minutes.",
    lines: [
      ["Labor", "3", "95.00"],
      ["Fill valve and flapper", "1", "37.25"],
    ],
    rating: 4,
    outcome: "paid",
    age: { months: 1, workingHours: 6.5 },
  },
  {
    reporter: "tenant",
    provider: "electrician",
    title: "Stairwell lights",
    propertyName: "Cedar Row",
    description: "Two of the stairwell lights flicker and one is out.",
    lines: [
      ["Electrician", "1.25", "110.00"],
      ["LED fixture", "3", "34.50"],
    ],
    rating: 4,
    outcome: "paid",
    age: { months: 1, workingHours: 2.5 },
  },
  {
    reporter: "boardMember",
    provider: "secondProvider",
    title: "Dishwasher hose",
    description: "The dishwasher drain hose came loose again a week after it was fitted.",
    lines: [["Service call", "1", "75.00"]],
    disputeReason: "This is the hose you fitted last week, so it should be under warranty.",
    outcome: "voided",
    age: { workingHours: 75 },
  },
  {
    reporter: "tenant",
    provider: "provider",
    title: "Main line clearing",
    description: "The tub and the bathroom sink both drain very slowly.",
    lines: [
      ["Labor", "3", "95.00"],
      ["Drain snake", "1", "103.00"],
    ],
    disputeReason: "The tenant says the visit took two hours, not three. Could you check?",
    rating: 5,
    outcome: "disputed",
    age: { workingHours: 26 },
  },
  {
    reporter: "neighbor",
    provider: "handyman",
    title: "Closet door",
    description: "The hall closet door came off its top hinge.",
    lines: [
      ["Labor", "3", "65.00"],
      ["Hinge set", "1", "14.20"],
    ],
    disputeReason: "We agreed on two hours of labor.",
    capAmount: "200.00",
    rating: 4,
    outcome: "revised",
    age: { workingHours: 17 },
  },
  {
    reporter: "secondNeighbor",
    provider: "electrician",
    title: "Thermostat replacement",
    description: "The thermostat screen is blank and the heater does not start.",
    lines: [
      ["Service call", "1", "89.00"],
      ["Programmable thermostat", "1", "129.00"],
    ],
    rating: 5,
    outcome: "failed",
    age: { workingHours: 11 },
  },
  {
    reporter: "tenant",
    provider: "handyman",
    title: "Window latch",
    description: "The bedroom window latch is broken and the window will not lock.",
    lines: [
      ["Labor", "1", "65.00"],
      ["Sash lock", "1", "11.80"],
    ],
    rating: 5,
    outcome: "approved",
    age: { workingHours: 7 },
  },
  {
    reporter: "boardMember",
    provider: "provider",
    title: "Bathroom faucet",
    description: "The bathroom faucet drips from the base when it is running.",
    lines: [
      ["Trip charge", "1", "65.00"],
      ["Labor", "1", "95.00"],
      ["Faucet", "1", "84.60"],
    ],
    rating: 5,
    outcome: "paid",
    age: { workingHours: 3 },
  },
  {
    reporter: "tenant",
    provider: "secondProvider",
    title: "Washer supply valve",
    description: "The cold water valve behind the washer drips when it is open.",
    lines: [
      ["Labor", "1.5", "88.00"],
      ["Quarter-turn valve", "1", "22.40"],
    ],
    rating: 4,
    outcome: "paid",
    age: { workingHours: 2.5 },
  },
  {
    reporter: "neighbor",
    provider: "provider",
    title: "Leaking sink trap",
    description: "The trap under the bathroom sink drips into the cabinet.",
    lines: [
      ["Labor", "2", "45.50"],
      ["Trap washer kit", "1", "10.00"],
    ],
    notes: "The old washer had split. The new one has a one-year warranty.",
    artName: "sink-repaired",
    capAmount: "100.00",
    rating: 5,
    outcome: "submitted",
    age: { workingHours: 0.5 },
  },
  {
    reporter: "tenant",
    provider: "electrician",
    title: "Oven igniter",
    description: "The oven takes twenty minutes to heat up.",
    lines: [
      ["Service call", "1", "89.00"],
      ["Igniter", "1", "58.30"],
    ],
    rating: 5,
    outcome: "paying",
    age: { workingHours: 0.25 },
  },
];
