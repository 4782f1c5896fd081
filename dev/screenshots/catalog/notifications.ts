import { runAction } from "@commonkeep/functions/core/runAction";
import { queueNotification } from "@commonkeep/functions/notifications/queueNotification";
import type { Screenshot } from "../types";

export const notificationScreenshots: Screenshot[] = [
  { name: "center-manager", login: "manager", path: "notifications" },
  { name: "center-provider", login: "provider", path: "notifications" },
  { name: "center-empty", login: "newProvider", path: "notifications" },
  { name: "settings", login: "manager", path: "notification-settings" },
  {
    name: "banner-long-text",
    showsBanner: true,
    login: "landlord",
    path: "messages",
    async interact(page, seed) {
      const { orgId } = await seed.getMembership("landlord");
      await runAction(seed, async (action) =>
        queueNotification(action, {
          id: "screenshot_emergency",
          orgId,
          kind: "emergency",
          title: "Emergency: water pouring through the ceiling of the second-floor laundry room",
          body: "Oakline Lofts · Unit 3A · It started ten minutes ago and is spreading into the hallway.",
          target: { type: "organization", id: orgId },
          recipientIds: ["landlord"],
          actorId: null,
        }),
      );
      await page.getByRole("button", { name: /^New notification/ }).waitFor();
    },
  },
];
