/** The part of the `invoices` namespace about moving money and accounting for it. */
export const paymentStrings = {
  pay: {
    approveAndPay: "Approve and pay {{amount}}",
    action: "Pay {{amount}}",
    title: "Pay {{amount}}?",
    subtitle: "A payment can't be taken back in the app.",
    to: "To {{name}}",
    from: "From {{name}}",
    confirm: "Pay {{amount}} now",
    retry: "Retry payment",
    check: "Check payment status",
    results: {
      paid: "Payment sent",
      failed: "The payment failed. Nothing was charged.",
      paying: "The bank hasn't confirmed yet. We'll keep checking.",
    },
  },
  payments: {
    title: "Payments",
    paidIn: "Paid in {{month}}",
    unpaid: "Not paid yet",
    openHint: "Opens Payments",
    filters: { waiting: "Waiting", failed: "Failed", paid: "Paid" },
    filterWithCount: "{{label}} ({{count}})",
    empty: {
      waiting: {
        title: "No invoices are waiting",
        message: "A technician's invoice appears here once you confirm the work.",
      },
      failed: { title: "No failed payments", message: "If one fails, you can retry it here." },
      paid: {
        title: "Nothing paid yet",
        message: "Paid invoices appear here with their reference.",
      },
    },
  },
  totals: {
    title: "Spending",
    openHint: "Opens totals by month, property and technician",
    monthHint: "Shows this month by property",
    period: "Period",
    paid: "Total paid",
    groupings: { months: "Month", properties: "Property", providers: "Technician" },
    invoiceCount_one: "{{count}} invoice",
    invoiceCount_other: "{{count}} invoices",
    emptyTitle: "Nothing paid in this period",
    emptyMessage: "Choose another period to see earlier payments.",
  },
  periods: {
    thisMonth: "This month",
    lastMonth: "Last month",
    last12Months: "Last 12 months",
    thisYear: "This year",
    lastYear: "Last year",
  },
  export: {
    title: "Export payments",
    subtitle: "One spreadsheet row for each paid invoice.",
    startDate: "From",
    endDate: "Through",
    confirm: "Share CSV",
    fileName: "Payments {{startDate}} to {{endDate}}.csv",
    emptyTitle: "Nothing was paid on these dates",
    emptyMessage: "Choose a longer range.",
  },
  accounts: {
    manage: "Manage",
    refreshed: "The account's status is up to date.",
    payout: {
      missing: {
        title: "Get paid in the app",
        message: "You enter your bank details with our payment partner. We never see them.",
        action: "Set up payouts",
      },
      pending: {
        title: "Payouts aren't ready yet",
        message: "Our payment partner needs more details or is still checking them.",
        action: "Continue setup",
      },
      ready: {
        title: "Payouts are ready",
        message: "Paid invoices go to your bank.",
        action: "Manage payout account",
      },
    },
    funding: {
      missing: {
        title: "Add the account you pay from",
        message: "You enter the bank details with our payment partner. We never see them.",
        action: "Set up funding account",
      },
      pending: {
        title: "Your funding account isn't ready yet",
        message: "Our payment partner needs more details or is still checking them.",
        action: "Continue setup",
      },
      ready: {
        title: "Funding account",
        message: "Ready to pay invoices",
        action: "Manage funding account",
      },
    },
  },
} as const;
