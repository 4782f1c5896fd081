import type { messageOperations } from "@commonkeep/domain/messages/operations";
import { createMemberThread, createMessage } from "../factories/messages";
import { addMember } from "../factories/people";
import type { ScenarioFixture, Scenarios } from "./types";

/** The manager's message, so the manager is left out of the refused callers: they get `invalid_input`. */
async function prepareReport({ server, community }: ScenarioFixture) {
  const threadId = await createMemberThread(server, community);
  const messageId = await createMessage(server, threadId, community.manager);
  return { threadId, messageId, reason: "Rude or abusive" };
}

export const messageScenarios: Scenarios<keyof typeof messageOperations> = {
  getOrCreateThread: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const member = await addMember(server, community.property, { unit: "12C" });
      return { orgId: community.organization.id, memberId: member.id };
    },
  },
  setProviderBlocked: {
    allowedActors: ["manager", "provider"],
    // A block would keep the fixture's provider out of the other scenarios.
    prepare: async ({ community, provider }) => ({
      orgId: community.organization.id,
      providerId: provider.id,
      isBlocked: false,
    }),
  },
  reportMessage: { allowedActors: ["member", "manager"], prepare: prepareReport },
  resolveMessageReport: {
    allowedActors: ["platformAdmin"],
    async prepare(fixture) {
      const { server, community } = fixture;
      const input = await prepareReport(fixture);
      const { reportId } = await server.call(community.member, "reportMessage", input);
      return { reportId, removeMessage: true };
    },
  },
};
