import { accountErrors, accountStrings } from "./accounts";
import { amenityErrors, amenityStrings } from "./amenities";
import { communityErrors, communityStrings } from "./community";
import { diagnosisErrors, diagnosisStrings } from "./diagnosis";
import { dispatchErrors, dispatchStrings } from "./dispatch";
import { inspectionErrors, inspectionStrings } from "./inspections";
import { invoiceErrors, invoiceStrings } from "./invoices";
import { jobErrors, jobStrings } from "./jobs";
import { messageErrors, messageStrings } from "./messages";
import { notificationErrors, notificationStrings } from "./notifications";
import { organizationErrors, organizationStrings } from "./organizations";
import { photoErrors, photoStrings } from "./photos";
import { providerErrors, providerStrings } from "./providers";
import { requestErrors, requestStrings } from "./requests";
import { commonErrors, commonStrings } from "./common";

/** The user's words for each refusal reason, Firebase error code and validation key. */
export const errorStrings = {
  ...commonErrors,
  ...accountErrors,
  ...amenityErrors,
  ...communityErrors,
  ...diagnosisErrors,
  ...dispatchErrors,
  ...inspectionErrors,
  ...invoiceErrors,
  ...jobErrors,
  ...messageErrors,
  ...notificationErrors,
  ...organizationErrors,
  ...photoErrors,
  ...providerErrors,
  ...requestErrors,
};

/** One namespace per area. */
export const en = {
  common: commonStrings,
  errors: errorStrings,
  accounts: accountStrings,
  amenities: amenityStrings,
  community: communityStrings,
  diagnosis: diagnosisStrings,
  dispatch: dispatchStrings,
  inspections: inspectionStrings,
  invoices: invoiceStrings,
  jobs: jobStrings,
  messages: messageStrings,
  notifications: notificationStrings,
  organizations: organizationStrings,
  photos: photoStrings,
  providers: providerStrings,
  requests: requestStrings,
};
