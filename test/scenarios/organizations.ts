import { getMembershipId } from "@commonkeep/domain/organizations/documents";
import type { organizationOperations } from "@commonkeep/domain/organizations/operations";
import { randomUUID } from "node:crypto";
import { APPLICATION, createApplication, createInviteCode } from "../factories/organizations";
import { addMember } from "../factories/people";
import { resetRateLimits } from "../support/resetRateLimits";
import { ALL_ACTORS } from "./accounts";
import type { Scenarios } from "./types";

const ALL_BUT_PROVIDERS = ALL_ACTORS.filter((actor) => !/provider/i.test(actor));

/** Lets a rate-limited operation run any number of times. */
export const organizationScenarios: Scenarios<keyof typeof organizationOperations> = {
  geocodeAddress: {
    allowedActors: ALL_ACTORS,
    callsService: true,
    async prepare({ server }) {
      await resetRateLimits(server);
      return { address: APPLICATION.address };
    },
  },
  submitApplication: {
    allowedActors: ALL_BUT_PROVIDERS,
    callsService: true,
    async prepare({ server, actors }) {
      await resetRateLimits(server);
      await server.firestore.doc(`users/${actors.outsider.id}`).update({ applicationOrgId: null });
      return APPLICATION;
    },
  },
  reviewApplication: {
    allowedActors: ["platformAdmin"],
    async prepare({ server }) {
      return { orgId: (await createApplication(server)).orgId, decision: "approved" };
    },
  },
  closeApplication: {
    allowedActors: ["outsider"],
    async prepare({ server, actors }) {
      await resetRateLimits(server);
      const { orgId } = await server.call(actors.outsider, "submitApplication", APPLICATION);
      return { orgId };
    },
  },
  updateOrganization: {
    allowedActors: ["manager"],
    async prepare({ community }) {
      const orgId = community.organization.id;
      return { orgId, name: "Maple Court", officePhone: "512-555-0100", currency: "USD" };
    },
  },
  saveProperty: {
    allowedActors: ["manager"],
    callsService: true,
    async prepare({ server, community }) {
      await resetRateLimits(server);
      return {
        orgId: community.organization.id,
        propertyId: randomUUID(),
        name: "Cedar Row",
        address: "75 Cedar Row, Austin",
        maintenanceContactId: community.manager.id,
      };
    },
  },
  createInviteCode: {
    allowedActors: ["manager"],
    async prepare({ community: { organization, property } }) {
      return { orgId: organization.id, role: "member", propertyId: property.id };
    },
  },
  revokeInviteCode: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      return { code: await createInviteCode(server, community) };
    },
  },
  previewInviteCode: {
    allowedActors: ALL_BUT_PROVIDERS,
    async prepare({ server, community }) {
      await resetRateLimits(server);
      return { code: await createInviteCode(server, community) };
    },
  },
  joinOrganization: {
    allowedActors: ALL_BUT_PROVIDERS,
    async prepare({ server, community, actors }) {
      await resetRateLimits(server);
      const membershipId = getMembershipId(community.organization.id, actors.outsider.id);
      await server.firestore.doc(`memberships/${membershipId}`).delete();
      return { code: await createInviteCode(server, community), unit: "12A" };
    },
  },
  updateMembershipUnit: {
    allowedActors: ["manager"],
    async prepare({ server, community: { property } }) {
      const member = await addMember(server, property, { unit: "8A" });
      return { orgId: property.orgId, userId: member.id, propertyId: property.id, unit: "8B" };
    },
  },
  removeMembership: {
    allowedActors: ["manager"],
    async prepare({ server, community: { property } }) {
      const member = await addMember(server, property, { unit: "8A" });
      return { orgId: property.orgId, userId: member.id };
    },
  },
};
