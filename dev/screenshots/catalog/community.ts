import { randomUUID } from "node:crypto";
import type { SeedContext } from "../../seed/seedContext";
import type { Screenshot } from "../types";

const LONG_TITLE =
  "Important changes to parking, trash collection and the use of the rooftop terrace during the façade renovation";

async function getAnnouncementPath(seed: SeedContext) {
  const title = "Water off Thursday, 9 to 11 AM";
  return `announcements/${await seed.findId("announcements", { title })}`;
}

function findEventId(seed: SeedContext, title = "Board meeting") {
  return seed.findId("events", { title });
}

/** A past event, so that it appears in no other screenshot. */
async function createLongEvent(seed: SeedContext) {
  const { orgId } = await seed.getMembership("landlord");
  const input = {
    orgId,
    eventId: randomUUID(),
    title: LONG_TITLE,
    place: "The large meeting room on the second floor of the Carver branch library",
    description: "Bring your questions about the scaffolding. ".repeat(6),
    startsAt: "2025-10-03T18:00:00-05:00",
    endsAt: "2025-10-05T12:00:00-05:00",
  };
  await seed.call("landlord", "saveEvent", { ...input, description: null });
  await seed.call("landlord", "saveEvent", input);
  return `events/${input.eventId}`;
}

/** Addressed to Ravi's property, so that it appears on no other resident's screens. */
async function postLongAnnouncement(seed: SeedContext) {
  const { orgId, propertyId } = await seed.getMembership("ravi");
  const announcementId = "long-text";
  await seed.call("landlord", "saveAnnouncement", {
    orgId,
    propertyId,
    announcementId,
    pinned: true,
    title: LONG_TITLE,
    body: `Plans: https://example.com/${"renovation-".repeat(6)}plans\n\n${"The <b>façade</b> work starts on Monday 🙂 ".repeat(12)}`,
  });
  return `announcements/${announcementId}`;
}

export const communityScreenshots: Screenshot[] = [
  { name: "home", login: "member", path: "home" },
  { name: "home-tenant", login: "tenant", path: "home" },
  { name: "home-new-member", login: "newMember", path: "home" },
  { name: "news-events", login: "member", path: "news?filter=events" },
  { name: "news-empty", login: "newMember", path: "news" },
  { name: "feed", login: "manager", path: "community" },
  { name: "feed-empty", login: "newManager", path: "community" },
  { name: "announcement", login: "manager", path: getAnnouncementPath },
  {
    name: "announcement-share",
    login: "landlord",
    path: async (seed) =>
      `announcements/${await seed.findId("announcements", { title: "New office hours" })}`,
    interact: (page) => page.getByRole("button", { name: "Share or print" }).click(),
  },
  { name: "announcement-editor", login: "landlord", path: "announcement-editor" },
  {
    name: "announcement-preview-long-text",
    login: "manager",
    path: "announcement-editor",
    async interact(page) {
      await page.getByRole("textbox", { name: "Title" }).fill(LONG_TITLE);
      await page
        .getByRole("textbox", { name: "Message" })
        .fill("Work starts on Monday. ".repeat(8));
      await page.getByRole("button", { name: "Preview" }).click();
      await page.getByText(/^Goes to/).waitFor();
    },
  },
  { name: "event", login: "member", path: async (seed) => `events/${await findEventId(seed)}` },
  {
    name: "event-canceled",
    login: "member",
    path: async (seed) => `events/${await findEventId(seed, "Charity car wash")}`,
  },
  { name: "event-long-text", login: "landlord", path: createLongEvent },
  { name: "event-new", login: "manager", path: "event-editor" },
  {
    name: "event-editor",
    login: "manager",
    path: async (seed) => `event-editor?eventId=${await findEventId(seed)}`,
  },
  {
    name: "event-guests",
    login: "manager",
    path: async (seed) => `events/${await findEventId(seed)}/guests`,
  },
  {
    name: "event-guests-empty",
    login: "manager",
    path: async (seed) => `events/${await findEventId(seed, "Garden clean-up")}/guests`,
    interact: (page) => page.getByRole("radio", { name: /^Not going/ }).click(),
  },
  { name: "announcement-long-text", login: "ravi", path: postLongAnnouncement },
  {
    name: "home-long-text",
    login: "ravi",
    async path(seed) {
      await postLongAnnouncement(seed);
      return "home";
    },
  },
];
