import type { Page } from "playwright-core";
import { fileRequest } from "../../seed/fileRequest";
import type { SeedContext } from "../../seed/seedContext";
import type { Screenshot } from "../types";

const LONG_DESCRIPTION = `The <b>"café"</b> side of the building 🙂 has a noise we can't place.\n\n${"It starts around midnight, stops for a while, and comes back whenever someone runs water. ".repeat(8)}`;

const LONG_LOCATION = "The storage room behind the laundry, next to the service elevator";

export function findRequestPath(fields: Record<string, unknown>) {
  return async (seed: SeedContext) => `requests/${await seed.findId("requests", fields)}`;
}

function tapControl(page: Page, name: string, role: "button" | "radio" = "button") {
  return page.getByRole(role, { name, exact: true }).click();
}

async function createLongRequestPath(seed: SeedContext): Promise<string> {
  const requestId = await fileRequest(seed, {
    reporter: "landlord",
    unit: "Building 12, Penthouse North-East 1204B",
    contactName: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz",
    contactPhone: "+1 (512) 555-0177 ext. 204",
    locationInUnit: LONG_LOCATION,
    description: LONG_DESCRIPTION,
    entryNotes: "Ring twice, wait for the dog to calm down, then use the side entrance. ".repeat(3),
  });
  return `requests/${requestId}`;
}

const requestToReview = findRequestPath({ reporterId: "walter", status: "diagnosed" });
const externalRequest = findRequestPath({ residentId: "neighbor", status: "approved" });
const overdueRequest = findRequestPath({ locationInUnit: "Hallway, third floor" });

export const requestScreenshots: Screenshot[] = [
  { name: "manager-list", login: "manager", path: "requests" },
  { name: "manager-list-empty", login: "newManager", path: "requests" },
  {
    name: "manager-search",
    login: "manager",
    path: "requests",
    async interact(page) {
      await tapControl(page, "Search requests");
      await page.getByLabel("Number, unit or word").fill("window");
      await page.getByText("Bedroom window not closing").waitFor();
    },
  },
  {
    name: "manager-filters",
    login: "landlord",
    path: "requests",
    async interact(page) {
      await tapControl(page, "Filter requests");
      await tapControl(page, "Oakline Lofts", "radio");
    },
  },
  {
    name: "manager-search-empty",
    login: "manager",
    path: "requests",
    async interact(page) {
      await tapControl(page, "Search requests");
      await page.getByLabel("Number, unit or word").fill("chimney");
      await page.getByText("Nothing found").waitFor();
    },
  },
  { name: "member-list", login: "member", path: "requests" },
  { name: "member-list-empty", login: "newMember", path: "requests" },
  { name: "my-requests", login: "boardMember", path: "my-requests" },
  { name: "my-requests-empty", login: "newManager", path: "my-requests" },
  { name: "new-request-blank", login: "tenant", path: "new-request" },
  {
    name: "new-request-errors",
    login: "member",
    path: "new-request",
    async interact(page) {
      await page.getByLabel("What is wrong?").fill("Leak");
      await tapControl(page, "Send request");
    },
  },
  {
    name: "new-request",
    login: "member",
    path: "new-request",
    async interact(page) {
      await tapControl(page, "Kitchen", "radio");
      await page
        .getByLabel("What is wrong?")
        .fill("There is a strong smell of gas near the stove, even with the knobs off.");
    },
  },
  {
    name: "new-request-for-contact",
    login: "manager",
    path: "new-request",
    interact: (page) => tapControl(page, "Someone without the app", "radio"),
  },
  { name: "detail-to-review", login: "manager", path: requestToReview },
  {
    name: "detail-reject",
    login: "manager",
    path: requestToReview,
    interact: (page) => tapControl(page, "Reject"),
  },
  { name: "detail-overdue-with-notes", login: "manager", path: overdueRequest },
  {
    name: "detail-new-note",
    login: "manager",
    path: overdueRequest,
    async interact(page) {
      await tapControl(page, "Add a note");
      await page.getByRole("button", { name: "Save note" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "detail-handle-externally",
    login: "manager",
    path: overdueRequest,
    interact: (page) => tapControl(page, "Do it in-house"),
  },
  { name: "detail-handled-externally", login: "neighbor", path: externalRequest },
  {
    name: "detail-rejected",
    login: "member",
    path: findRequestPath({ reporterId: "member", status: "rejected" }),
  },
  {
    name: "detail-fixed",
    login: "member",
    path: findRequestPath({ reporterId: "member", closedAsFixed: true }),
  },
  { name: "detail-long-text", login: "landlord", path: createLongRequestPath },
  {
    name: "member-list-long-text",
    login: "june",
    async path(seed) {
      await fileRequest(seed, {
        reporter: "june",
        locationInUnit: LONG_LOCATION,
        description: LONG_DESCRIPTION,
      });
      return "requests";
    },
  },
];
