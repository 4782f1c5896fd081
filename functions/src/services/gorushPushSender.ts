import { PUSH_PLATFORMS, type PushDevice } from "@commonkeep/domain/notifications/documents";
import { PUSH_CHANNEL_IDS } from "@commonkeep/domain/notifications/pushData";
import { z } from "zod";
import { createRefusal } from "../core/refusals";
import type { PushOptions, PushSender } from "./pushSender";

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_IOS_TOPIC = "com.commonkeep.app";

const responseSchema = z.object({
  success: z.literal("ok"),
  counts: z.number(),
  logs: z.array(z.object({ type: z.string() })).nullish(),
});

function buildPlatformFields(
  platform: PushDevice["platform"],
  { isEmergency, data }: PushOptions,
  iosTopic: string,
) {
  if (platform === "ios") {
    return {
      platform: 1,
      topic: iosTopic,
      sound: "default",
      "thread-id": data.targetId,
      interruption_level: isEmergency ? "time-sensitive" : "active",
    };
  }
  // On Android gorush reads `topic` as an FCM broadcast topic, so it must be absent.
  const channelId = isEmergency ? PUSH_CHANNEL_IDS.emergency : PUSH_CHANNEL_IDS.standard;
  return { platform: 2, android: { priority: "high", notification: { channel_id: channelId } } };
}

/** Credentials in the URL are sent as basic authentication, for a proxy in front of gorush. */
function buildEndpoint(baseUrl: string) {
  const url = new URL(`${baseUrl.replace(/\/+$/, "")}/api/push`);
  const headers = new Headers({ "content-type": "application/json" });
  if (url.username) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set("authorization", `Basic ${Buffer.from(credentials).toString("base64")}`);
    url.username = url.password = "";
  }
  return { url, headers };
}

/**
 * gorush answers 200 even when it sends nothing. `counts` omits the tokens of a disabled platform,
 * and `logs` has one entry per token that a full queue or, in sync mode, the platform refused.
 */
async function requireAcceptance(response: Response): Promise<void> {
  const body: unknown = await response.json().catch(() => null);
  if (!response.ok)
    throw createRefusal("service_unavailable", `gorush answered HTTP ${response.status}`);
  const result = responseSchema.safeParse(body).data;
  if (!result) throw createRefusal("service_unavailable", "The response is not a gorush result");
  const failures = (result.logs ?? []).filter(({ type }) => type === "failed-push");
  if (failures.length >= result.counts) {
    throw createRefusal(
      "service_unavailable",
      `gorush accepted no token: counts is ${result.counts}, with ${failures.length} failure(s)`,
    );
  }
}

/** Sends through the gorush relay at `PUSH_RELAY_URL`. `PUSH_IOS_TOPIC` is the app's bundle identifier. */
export function createGorushPushSender(
  environment: NodeJS.ProcessEnv,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PushSender {
  return {
    async send(_userIds, title, message, options) {
      const { PUSH_RELAY_URL: baseUrl, PUSH_IOS_TOPIC: iosTopic } = environment;
      if (!baseUrl) throw createRefusal("service_not_configured", "PUSH_RELAY_URL is not set");

      const notifications = PUSH_PLATFORMS.map((platform) => ({
        tokens: options.devices
          .filter((device) => device.platform === platform)
          .map((device) => device.token),
        title,
        message,
        data: options.data,
        // Every push is a visible alert; at `normal` priority an idle phone may hold it back.
        priority: "high",
        ...buildPlatformFields(platform, options, iosTopic || DEFAULT_IOS_TOPIC),
      })).filter(({ tokens }) => tokens.length > 0);
      if (notifications.length === 0) return;

      const { url, headers } = buildEndpoint(baseUrl);
      const response = await fetch(url, {
        method: "POST",
        headers,
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      await requireAcceptance(response);
    },
  };
}
