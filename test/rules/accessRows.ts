import {
  serverTimestamp,
  where,
  type DocumentData,
  type QueryFieldFilterConstraint,
} from "firebase/firestore";
import type { Actor } from "./support";

export interface AccessRow {
  path: string;
  data: DocumentData;
  readers: Actor[];
  /** The filters of a query that finds the document, and who may run it. Without this, nobody may list the collection. */
  list?: { filters: QueryFieldFilterConstraint[]; actors?: Actor[] };
  /** A valid new document beside this one, and who may create it. Without this, a copy of `data` is denied to all. */
  create?: { id?: string; data: DocumentData; actors: Actor[] };
  /** A valid change, and who may make it. Without this, rewriting `data` is denied to all. */
  update?: { data: DocumentData; actors: Actor[] };
}

const MANAGERS: Actor[] = ["manager", "secondManager"];
const PROPERTY_USERS: Actor[] = [...MANAGERS, "member", "neighbor"];
const COMMUNITY: Actor[] = [...PROPERTY_USERS, "otherPropertyMember"];
const WORK_PARTIES: Actor[] = [...MANAGERS, "provider"];

const IN_ORG = where("orgId", "==", "org");
const UNFILTERED = { filters: [] };

function matchFields(fields: Record<string, string>) {
  return { filters: Object.entries(fields).map(([field, value]) => where(field, "==", value)) };
}

function buildWorkRow(path: string): AccessRow {
  const data = { orgId: "org", providerId: "provider" };
  return { path, data, readers: WORK_PARTIES, list: matchFields(data) };
}

function buildServerOnlyRow(path: string): AccessRow {
  return { path, data: { orgId: "org", ownerId: "member", userId: "member" }, readers: [] };
}

export const VALID_REQUEST = {
  orgId: "org",
  propertyId: "property",
  unit: "4B",
  locationInUnit: "Kitchen",
  description: "The sink is leaking.",
  photoKeys: ["photo1"],
  reporterId: "member",
  status: "submitted",
  createdAt: serverTimestamp(),
};

export const VALID_MESSAGE = {
  senderId: "provider",
  text: "On my way",
  photoKeys: [],
  createdAt: serverTimestamp(),
};

const THREAD_PARTIES: Actor[] = ["manager", "provider"];

export const ACCESS_ROWS: AccessRow[] = [
  {
    path: "users/member",
    data: { role: "member", displayName: "Maya", phone: null },
    readers: ["member"],
    update: { data: { displayName: "Maya Chen" }, actors: ["member"] },
  },
  {
    path: "users/member/notifications/n",
    data: { title: "Approved", readAt: null },
    readers: ["member"],
    list: UNFILTERED,
    update: { data: { readAt: serverTimestamp() }, actors: ["member"] },
  },
  {
    path: "providerProfiles/provider",
    data: { userId: "provider", payoutReady: false },
    readers: ["provider"],
  },
  {
    path: "providerProfiles/provider/paymentTotals/t",
    data: { cents: 1 },
    readers: ["provider"],
    list: UNFILTERED,
  },
  {
    path: "organizations/org",
    data: { applicantId: "manager", status: "approved" },
    readers: [...COMMUNITY, "platformAdmin"],
    list: { ...matchFields({ applicantId: "manager" }), actors: ["manager", "platformAdmin"] },
  },
  {
    path: "organizations/applied",
    data: { applicantId: "outsider", status: "pending" },
    readers: ["outsider", "platformAdmin"],
    list: matchFields({ applicantId: "outsider" }),
  },
  {
    path: "organizations/org/paymentTotals/t",
    data: { cents: 1 },
    readers: MANAGERS,
    list: UNFILTERED,
  },
  {
    path: "memberships/org_member",
    data: {
      userId: "member",
      orgId: "org",
      role: "member",
      propertyId: "property",
      unit: "4B",
      unitKey: "4b",
    },
    readers: [...MANAGERS, "member"],
    list: matchFields({ orgId: "org", userId: "member" }),
  },
  {
    path: "properties/property",
    data: { orgId: "org" },
    readers: PROPERTY_USERS,
    list: { filters: [IN_ORG], actors: MANAGERS },
  },
  {
    path: "inviteCodes/CODE",
    data: { orgId: "org", role: "member" },
    readers: MANAGERS,
    list: { filters: [IN_ORG] },
  },
  {
    path: "requests/own",
    data: { orgId: "org", reporterId: "member" },
    readers: [...MANAGERS, "member"],
    list: matchFields({ orgId: "org", reporterId: "member" }),
    create: { data: VALID_REQUEST, actors: ["member"] },
  },
  {
    path: "requests/filed",
    data: { orgId: "org", reporterId: "manager", residentId: "member" },
    readers: [...MANAGERS, "member"],
    list: matchFields({ orgId: "org", residentId: "member" }),
  },
  {
    path: "requests/former",
    data: { orgId: "org", reporterId: "removedMember", unit: "4B" },
    readers: MANAGERS,
    list: matchFields({ orgId: "org", reporterId: "removedMember" }),
  },
  {
    path: "requests/own/notes/n",
    data: { text: "Third time this year" },
    readers: MANAGERS,
    list: UNFILTERED,
  },
  buildWorkRow("providerRelations/org_provider"),
  buildWorkRow("offers/offer"),
  buildWorkRow("jobs/job"),
  buildWorkRow("invoices/job"),
  { path: "fundingAccounts/org", data: { orgId: "org" }, readers: MANAGERS },
  {
    path: "threads/job",
    data: {
      orgId: "org",
      providerId: "provider",
      participantIds: ["provider", "manager", "removedManager"],
    },
    readers: THREAD_PARTIES,
    list: {
      filters: [
        IN_ORG,
        where("providerId", "==", "provider"),
        where("participantIds", "array-contains", "manager"),
      ],
    },
  },
  {
    path: "threads/member",
    data: {
      orgId: "org",
      providerId: null,
      participantIds: ["member", "manager", "removedMember"],
    },
    readers: ["member", "manager"],
    list: {
      filters: [IN_ORG, where("participantIds", "array-contains", "member")],
      actors: ["member"],
    },
  },
  {
    path: "threads/job/messages/m",
    data: { senderId: "provider", text: "Hello" },
    readers: THREAD_PARTIES,
    list: UNFILTERED,
    create: { data: VALID_MESSAGE, actors: ["provider"] },
  },
  {
    path: "threads/job/readMarkers/provider",
    data: { readAt: new Date(0) },
    readers: THREAD_PARTIES,
    list: UNFILTERED,
    create: { id: "manager", data: { readAt: serverTimestamp() }, actors: ["manager"] },
    update: { data: { readAt: serverTimestamp() }, actors: ["provider"] },
  },
  {
    path: "messageReports/r",
    data: { orgId: "org", reporterId: "member" },
    readers: ["platformAdmin"],
    list: UNFILTERED,
  },
  {
    path: "announcements/all",
    data: { orgId: "org", audience: "org" },
    readers: COMMUNITY,
    list: matchFields({ orgId: "org", audience: "org" }),
  },
  {
    path: "announcements/one",
    data: { orgId: "org", audience: "property" },
    readers: PROPERTY_USERS,
    list: { filters: [IN_ORG, where("audience", "in", ["org", "property"])] },
  },
  { path: "events/event", data: { orgId: "org" }, readers: COMMUNITY, list: { filters: [IN_ORG] } },
  {
    path: "events/event/revisions/r",
    data: { editorName: "Dana" },
    readers: COMMUNITY,
    list: UNFILTERED,
  },
  {
    path: "events/event/rsvps/member",
    data: { userId: "member", answer: "yes" },
    readers: [...MANAGERS, "member"],
    list: { filters: [], actors: MANAGERS },
    create: { id: "neighbor", data: { userId: "neighbor", answer: "yes" }, actors: ["neighbor"] },
    update: { data: { answer: "no" }, actors: ["member"] },
  },
  {
    path: "amenities/pool",
    data: { orgId: "org", propertyId: "property" },
    readers: PROPERTY_USERS,
    list: matchFields({ orgId: "org", propertyId: "property" }),
  },
  {
    path: "amenities/pool/dailyOccupancy/2027-01-16",
    data: { intervals: [] },
    readers: PROPERTY_USERS,
    list: UNFILTERED,
  },
  {
    path: "amenities/pool/unitBookings/4b",
    data: { bookings: [] },
    readers: [...MANAGERS, "member"],
  },
  {
    path: "bookings/own",
    data: { orgId: "org", userId: "member" },
    readers: [...MANAGERS, "member"],
    list: matchFields({ orgId: "org", userId: "member" }),
  },
  {
    path: "bookings/former",
    data: { orgId: "org", userId: "removedMember" },
    readers: MANAGERS,
    list: matchFields({ orgId: "org", userId: "removedMember" }),
  },
  {
    path: "inspections/i",
    data: { orgId: "org", memberIds: ["member", "removedMember"] },
    readers: [...MANAGERS, "member"],
    list: { filters: [IN_ORG, where("memberIds", "array-contains", "member")] },
  },
  { path: "inspectionSchedules/property", data: { orgId: "org" }, readers: MANAGERS },
  { path: "users/member/unreadSummaries/s", data: { counts: {} }, readers: ["member"] },
  ...[
    "photos/key",
    "rateLimits/counter",
    "broadcasts/b",
    "operationResults/r",
    "pushTokenOwners/hash",
    "invoiceCounters/provider",
    "payoutAttempts/job",
    "technicianInvites/org",
    "requestCounters/org",
    "accountDeletions/member",
  ].map(buildServerOnlyRow),
];
