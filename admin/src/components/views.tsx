import type { CollectionId } from "@commonkeep/domain/documents";
import type { ReactNode } from "react";
import {
  OPEN_REPORTS,
  PAST_APPLICATIONS,
  PENDING_APPLICATIONS,
  RESOLVED_REPORTS,
  type QuerySpec,
} from "../api/queries";
import { ApplicationCard } from "./ApplicationCard";
import { PagedList } from "./PagedList";
import { ReportCard } from "./ReportCard";

interface View {
  hash: string;
  title: string;
  description: string;
  /** The records that the navigation counts. */
  countedSpec?: QuerySpec<CollectionId>;
  renderList(onDecided: (message: string) => void): ReactNode;
}

function createApplicationRenderer(
  spec: QuerySpec<"organizations">,
  title: string,
  message: string,
) {
  return function renderList(onDecided: (message: string) => void) {
    return (
      <PagedList
        spec={spec}
        empty={{ title, message }}
        renderItem={(item) => <ApplicationCard application={item} onDecided={onDecided} />}
      />
    );
  };
}

function createReportRenderer(spec: QuerySpec<"messageReports">, title: string, message: string) {
  return function renderList(onDecided: (message: string) => void) {
    return (
      <PagedList
        spec={spec}
        empty={{ title, message }}
        renderItem={(item) => <ReportCard report={item} onDecided={onDecided} />}
      />
    );
  };
}

/** The first is the default. */
export const VIEWS: [View, ...View[]] = [
  {
    hash: "#applications",
    title: "Pending applications",
    description: "Organizations waiting for a decision, oldest first.",
    countedSpec: PENDING_APPLICATIONS,
    renderList: createApplicationRenderer(
      PENDING_APPLICATIONS,
      "No applications are waiting",
      "New ones appear here the moment they're submitted.",
    ),
  },
  {
    hash: "#past-applications",
    title: "Past applications",
    description: "Approved and declined, latest decision first.",
    renderList: createApplicationRenderer(
      PAST_APPLICATIONS,
      "No decisions yet",
      "Applications move here once you approve or decline them.",
    ),
  },
  {
    hash: "#reports",
    title: "Reported messages",
    description: "Messages that someone in the conversation reported, oldest first.",
    countedSpec: OPEN_REPORTS,
    renderList: createReportRenderer(
      OPEN_REPORTS,
      "No reports are waiting",
      "New ones appear here the moment they're made.",
    ),
  },
  {
    hash: "#past-reports",
    title: "Past reports",
    description: "Messages that were kept or removed, latest decision first.",
    renderList: createReportRenderer(
      RESOLVED_REPORTS,
      "No decisions yet",
      "Reports move here once you keep or remove their message.",
    ),
  },
];
