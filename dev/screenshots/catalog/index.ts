import { accountScreenshots } from "./accounts";
import { amenityScreenshots } from "./amenities";
import { communityScreenshots } from "./community";
import { diagnosisScreenshots } from "./diagnosis";
import { dispatchScreenshots } from "./dispatch";
import { inspectionScreenshots } from "./inspections";
import { invoiceScreenshots } from "./invoices";
import { jobScreenshots } from "./jobs";
import { messageScreenshots } from "./messages";
import { notificationScreenshots } from "./notifications";
import { organizationScreenshots } from "./organizations";
import { photoScreenshots } from "./photos";
import { providerScreenshots } from "./providers";
import { requestScreenshots } from "./requests";

export const SCREENSHOTS_BY_AREA = {
  accounts: accountScreenshots,
  amenities: amenityScreenshots,
  community: communityScreenshots,
  diagnosis: diagnosisScreenshots,
  dispatch: dispatchScreenshots,
  inspections: inspectionScreenshots,
  invoices: invoiceScreenshots,
  jobs: jobScreenshots,
  messages: messageScreenshots,
  notifications: notificationScreenshots,
  organizations: organizationScreenshots,
  photos: photoScreenshots,
  providers: providerScreenshots,
  requests: requestScreenshots,
};
