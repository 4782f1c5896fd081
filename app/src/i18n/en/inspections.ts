import type {
  ChecklistItemId,
  ChecklistRoom,
  ItemResult,
} from "@commonkeep/domain/inspections/checklist";

const rooms = {
  safety: "Alarms and safety",
  kitchen: "Kitchen",
  bathroom: "Bathroom",
  living_areas: "Living room and bedrooms",
  whole_home: "Around the home",
} as const satisfies Record<ChecklistRoom["id"], string>;

const items = {
  smoke_alarms: {
    title: "Smoke alarms",
    hint: "Hold the test button on each one until it sounds.",
  },
  carbon_monoxide_alarms: {
    title: "Carbon monoxide alarms",
    hint: "Test each one the same way. Some are built into the smoke alarm.",
  },
  fire_extinguisher: {
    title: "Fire extinguisher",
    hint: "The needle should be in the green, and the pin in place.",
  },
  kitchen_sink: {
    title: "Sink and faucet",
    hint: "Run the water, then look for drips in the cabinet below.",
  },
  stove: { title: "Stove and oven", hint: "Every burner heats up, and the fan works." },
  refrigerator: {
    title: "Refrigerator",
    hint: "It stays cold, the door seals, and the floor is dry.",
  },
  toilet: { title: "Toilet", hint: "It flushes, stops running, and doesn't rock or leak." },
  shower: { title: "Shower, tub and sink", hint: "Water drains well, and the caulk is intact." },
  bathroom_fan: {
    title: "Fan and moisture",
    hint: "The fan runs, and there is no mold on the walls or ceiling.",
  },
  walls_ceilings: {
    title: "Walls, ceilings and floors",
    hint: "Look for water stains, cracks and soft spots.",
  },
  windows_doors: { title: "Windows and doors", hint: "They open, close and lock." },
  outlets_lights: {
    title: "Outlets and lights",
    hint: "Nothing is loose, scorched or flickering.",
  },
  heating_cooling: {
    title: "Heating and cooling",
    hint: "It responds to the thermostat, and the filter looks clean.",
  },
  water_heater: {
    title: "Hot water",
    hint: "Water gets hot, and the floor around the heater is dry.",
  },
  pests: { title: "Pests", hint: "No droppings, insects or gnaw marks." },
} as const satisfies Record<ChecklistItemId, { title: string; hint: string }>;

export const inspectionStrings = {
  title: "Inspections",
  detailTitle: "Self-inspection",
  ownTitle: "Home inspection",
  rooms,
  items,
  results: { fine: "Fine", issue: "Issue", not_applicable: "Not applicable" } satisfies Record<
    ItemResult,
    string
  >,
  status: {
    due: "Due",
    overdue: "Overdue",
    reviewed: "Reviewed",
    allGood: "All good",
    issues_one: "{{count}} issue",
    issues_other: "{{count}} issues",
    dueOn: "Due {{date}}",
    wasDueOn: "Was due {{date}}",
    submittedOn: "Submitted {{date}}",
    photos_one: "{{count}} photo",
    photos_other: "{{count}} photos",
  },
  properties: {
    toggle: "Self-inspections at {{name}}",
    off: "Self-inspections off",
    on: "Self-inspections on",
    interval_one: "Every day",
    interval_other: "Every {{count}} days",
    nextRound: "Next round {{date}}",
    round: "This round",
    progress: "{{submittedCount}} of {{unitCount}} submitted",
    noTenants: "No tenants have joined yet. Each one gets an inspection when they do.",
    seeAll: "See all {{total}}",
    seeHistory: "See history",
    seeAllName: "All inspections at {{name}}",
    turnOffTitle: "Turn off self-inspections?",
    turnOffMessage:
      "Inspections still due at {{name}} are withdrawn. Those already submitted stay in the history.",
    turnOff: "Turn off",
    emptyTitle: "No properties yet",
    emptyMessage: "Add a property under More, then turn on its self-inspections here.",
    associationTitle: "Inspections are for landlords",
    associationMessage: "Associations don't inspect their owners' homes.",
  },
  interval: {
    title: "How often?",
    label: "Days between inspections",
    preset: "{{count}} days",
    enableHint: "Tenants are asked right away and have up to two weeks to send their checklist.",
    changeHint: "This moves the next round. Inspections that are due keep their date.",
    turnOn: "Turn on",
  },
  list: {
    filters: { current: "This round", toReview: "To review", history: "Reviewed" },
    empty: {
      current: "No inspections this round",
      toReview: "Nothing to review",
      history: "Nothing reviewed yet",
    },
    emptyHint: {
      current: "Each occupied unit gets one while self-inspections are on.",
      toReview: "You'll be told when a tenant sends an inspection.",
      history: "Inspections stay here once you mark them reviewed.",
    },
  },
  own: {
    title: "Your inspections",
    subtitle: "What you've sent before",
    emptyTitle: "No inspections yet",
    emptyMessage: "You'll be told when your landlord asks for one.",
    dueTitle: "Your home inspection is due",
    overdueTitle: "Your home inspection is overdue",
    duration: "About 10 minutes",
  },
  reminder: {
    short: "Remind",
    name: "Remind {{unit}}",
    send: "Send a reminder",
    sent: "Reminded",
    sentToday: "Reminded today",
    toast: "Reminder sent",
  },
  checklist: {
    step: "Step {{number}} of {{total}}",
    progress: "{{answeredCount}} of {{total}} checked",
    intro: "Your answers are saved as you go, so you can stop and finish later.",
    notApplicable: "N/A",
    answerName: "{{item}}: {{result}}",
    addDetails: "Add a note or photo",
    addDetailsName: "Add a note or photo for {{item}}",
    note: "Note",
    noteName: "Note for {{item}}",
    issuePlaceholder: "What's wrong?",
    photos: "Photos",
    incomplete: "Please finish “{{item}}” first.",
    previous: "Previous",
    next: "Next",
    submit: "Send inspection",
    sentToast: "Inspection sent. Thank you!",
  },
  report: {
    waitingTitle: "Waiting for the tenant",
    waitingMessage: "Their answers and photos appear here once they send the checklist.",
    askedOn: "Asked {{date}}",
    automaticReminder: "Next automatic reminder",
    lastReminder: "Last reminder from a manager",
    issuesFound_one: "{{count}} issue found",
    issuesFound_other: "{{count}} issues found",
    noIssues: "No issues found",
    awaitingReview: "Waiting for review",
    issues: "Issues",
    otherPhotos: "Other photos",
    createRequest: "Create request",
    createRequestName: "Create a request for {{item}}",
    requestDescription: "{{item}}: {{note}}",
    photoOnlyNote: "see the photos from the self-inspection.",
    markReviewed: "Mark as reviewed",
    reviewedToast: "Marked as reviewed",
  },
} as const;

export const inspectionErrors = {
  inspection_answer_required: "Choose an answer.",
  inspection_issue_undescribed: "Add a note or a photo, so we know what to fix.",
  inspection_interval_invalid: "Enter a whole number of days, such as 90.",
} as const;
