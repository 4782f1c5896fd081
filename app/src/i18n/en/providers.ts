import type { OfferBlocker } from "@commonkeep/domain/providers/readiness";

export const providerStrings = {
  setup: {
    title: "Set up your business",
    step: "Step {{number}} of {{count}}",
    continue: "Continue",
    saveAndContinue: "Save and continue",
  },
  sections: {
    business: {
      title: "Business and trades",
      heading: "What do you do?",
      message: "Managers nearby send you jobs that match your trades.",
    },
    serviceArea: {
      title: "Service area",
      heading: "Where do you work?",
      message: "Set your base and how far you travel. Offers come only from inside that area.",
    },
    credentials: {
      title: "License and insurance",
      heading: "License and insurance",
      message: "Managers see both when they choose a technician.",
    },
    payout: {
      heading: "Last step: get paid",
      message: "Your profile is saved. Add a payout account and offers can start coming in.",
    },
  },
  fields: {
    businessName: "Business name",
    businessNameHint: "Your own name is fine if you work alone.",
    trades: "Trades",
    tradesHint: "Choose all that you do.",
    address: "Base address",
    radius: "Radius in km",
    radiusInMiles: "About {{miles}}",
    radiusOption: "{{value}} km",
    licenseNumber: "License number",
    insuranceExpiry: "Insurance expiration date",
    insuranceHint: "We remind you 30 days and 7 days before it ends.",
    insurancePastHint: "This date has passed, so you won't get offers.",
  },
  profile: {
    title: "Business profile",
    saved: "Profile saved",
    ratingCount_one: "{{count}} rating",
    ratingCount_other: "{{count}} ratings",
    unrated: "New",
    noRatings: "No ratings yet",
    jobsDone_one: "Job done",
    jobsDone_other: "Jobs done",
    radius: "Within {{distance}} of {{address}}",
    insuredThrough: "Insured through {{date}}",
    insuranceEnded: "Insurance ended {{date}}",
    organizations: "Your clients",
    organizationsSubtitle: "Enter the code of a new client",
  },
  readiness: {
    readyTitle: "You're open for offers",
    readyMessage: "Managers in your area can send you jobs in your trades.",
    expiringTitle: "Your insurance ends on {{date}}",
    expiringMessage: "Enter the new date once you renew, so that offers keep coming.",
    blockers: {
      insurance_expired: {
        title: "No offers: your insurance has expired",
        message: "It ended on {{date}}. Enter your new expiration date to get offers again.",
        action: "Update insurance",
      },
      payout_not_ready: {
        title: "No offers: your payout account isn't ready",
        message: "Managers can only send jobs to technicians they can pay.",
        action: "Finish payout setup",
      },
    } satisfies Record<OfferBlocker, { title: string; message: string; action: string }>,
  },
} as const;

export const providerErrors = {
  trades_required: "Choose at least one trade.",
} as const;
