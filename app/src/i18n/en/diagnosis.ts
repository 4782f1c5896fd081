import type { Category, Urgency } from "@commonkeep/domain/common/trades";
import type { DiagnosisFailure, Hazard } from "@commonkeep/domain/diagnosis/documents";

const hazards = {
  gas_leak: {
    name: "Possible gas leak",
    title: "If you smell gas, leave now",
    steps: "Don't use switches or flames. Once you are outside, call 911 and your gas company.",
  },
  carbon_monoxide: {
    name: "Possible carbon monoxide",
    title: "Get everyone to fresh air now",
    steps:
      "Carbon monoxide has no smell. Go outside, call 911, and stay out until responders say it is safe.",
  },
  fire_or_smoke: {
    name: "Possible fire or smoke",
    title: "If there is fire or smoke, get out",
    steps:
      "Close doors behind you and take the stairs, not the elevator. Call 911 from outside and stay out.",
  },
  electrical_arcing: {
    name: "Possible electrical sparking",
    title: "Keep away from sparks and wires",
    steps:
      "Don't touch them or use water. Turn off the breaker only if the panel is dry and safe to reach. Call 911 for smoke, flames, a shock or a downed line.",
  },
  flooding: {
    name: "Possible flooding",
    title: "Shut off the water if you safely can",
    steps:
      "Turn the nearest valve clockwise. Stay out of water near outlets or cords, and from under a wet ceiling. Call 911 if anyone is in danger.",
  },
  sewage_backup: {
    name: "Possible sewage backup",
    title: "Stop using water and stay clear",
    steps:
      "Don't flush or run any tap. Keep children and pets away, and wash well if it touches you. Call 911 if anyone feels faint.",
  },
  elevator_entrapment: {
    name: "Someone may be trapped in the elevator",
    title: "Stay in the elevator and call for help",
    steps:
      "Press the alarm or phone button. Don't force the doors or climb out. Call 911 if no one answers or anyone feels unwell.",
  },
  structural_collapse: {
    name: "Possible structural collapse",
    title: "Move away from the damage now",
    steps:
      "Keep everyone off it and out from under it. Call 911 if anyone is hurt or it is still moving.",
  },
} satisfies Record<Hazard, { name: string; title: string; steps: string }>;

const interimSteps = {
  plumbing: [
    "If water is leaking, turn the shut-off valve clockwise. It is usually under the sink or behind the toilet.",
    "Put down a bucket and towels, and move your things away.",
    "If a drain is blocked, stop using it, and skip chemical cleaners.",
  ],
  electrical: [
    "If an outlet is dead, press Reset on the nearest GFCI outlet, usually in the kitchen or bathroom.",
    "Reset a tripped breaker once. If it trips again, leave it off.",
    "Don't use anything that is warm, wet or damaged.",
  ],
  hvac: [
    "Check that the thermostat is on the right setting and has fresh batteries.",
    "Keep vents clear and windows closed.",
    "Never heat your home with an oven or grill. Keep a space heater 3 feet from anything.",
  ],
  appliance: [
    "Stop using it, and unplug it if the plug is dry and easy to reach.",
    "If it is the fridge, keep the door closed. Food stays safe for about 4 hours.",
    "Take a photo of any error code.",
  ],
  structural: [
    "Keep people and furniture away from the damaged spot.",
    "Don't lean on, poke or prop up anything that is loose.",
    "Tell us right away if it spreads or sags.",
  ],
  doors_windows: [
    "Don't force a lock, door or window that sticks.",
    "Keep children and pets away from broken glass.",
    "Call the office if you can't lock your home.",
  ],
  roofing: [
    "Catch drips in a bucket and move your things away.",
    "Leave lights off near the wet area.",
    "Stay off the roof, and out from under a bulging ceiling.",
  ],
  pests: [
    "Seal food, pet food included, and take out the trash.",
    "Don't disturb nests or sweep up droppings.",
    "Skip sprays and foggers. They can make treatment harder.",
  ],
  grounds: [
    "Go around the area, and keep children and pets away.",
    "Leave heavy branches and equipment where they are.",
  ],
  pool: [
    "Stay out of the water if it is cloudy or a drain cover is loose.",
    "Close the gate behind you, and keep children with an adult.",
  ],
  elevator: [
    "Use the stairs or another elevator, and never force the doors.",
    "Call the office if you can't use the stairs.",
  ],
  cleaning: [
    "Keep children and pets away from the area.",
    "Air out the room if you can. Never mix cleaning products.",
  ],
  safety: [
    "If an alarm chirps, try a new battery. Don't leave it disconnected.",
    "Keep exits clear, and keep children away from anything unsafe.",
    "Call 911 if anyone is in danger.",
  ],
  other: ["Stop using anything that seems unsafe.", "Message us if it changes or gets worse."],
} satisfies Record<Category, string[]>;

export const diagnosisStrings = {
  aiTitle: "AI diagnosis",
  manualTitle: "Classified by {{name}}",
  manualTitleAnonymous: "Classified by a manager",
  editName: "Edit diagnosis",
  fields: {
    category: "Category",
    urgency: "Urgency",
    suggestedTrade: "Trade",
    likelyCause: "Likely cause",
    confidence: "Confidence",
  },
  percent: "{{value}}%",
  fieldName: "{{label}}: {{value}}",
  residentCaveat:
    "A first guess from your description and photos. A manager reviews every request.",
  lowConfidence: {
    title: "Check this",
    manager: "The AI isn't sure. Look at the description and photos before you approve.",
    resident: "The AI isn't sure about this one, so your manager will take a closer look.",
  },
  analyzing: {
    title: "Analyzing the request",
    message: "This takes up to 20 seconds. You don't have to wait here.",
  },
  unavailable: {
    title: "Diagnosis unavailable",
    resident: "Your request was sent. Your manager will review it without the AI's help.",
    ended: "This request ended before it was classified.",
    retryFailed: "The AI still isn't answering. You can classify it yourself.",
    causes: {
      timeout: "The AI didn't answer in time. Classify it yourself to keep it moving.",
      model_error: "The AI couldn't give an answer. Classify it yourself to keep it moving.",
      rate_limited:
        "This person reached the hourly limit for AI diagnoses. Classify it yourself or try again.",
      not_configured:
        "AI diagnosis isn't set up for this app. Classify it yourself to keep it moving.",
    } satisfies Record<DiagnosisFailure, string>,
  },
  classify: "Classify",
  sheet: {
    editTitle: "Edit diagnosis",
    classifyTitle: "Classify request",
    subtitle: "This decides which technicians are matched.",
    chooseCategory: "Choose a category",
    chooseTrade: "Choose a trade",
    causeHint: "Optional. The resident and the technician can read this.",
    loweredHazard: "The description sounds dangerous",
    loweredHazardMessage: "Lower the urgency only if you know that everyone is safe.",
    saved: "Diagnosis saved",
    urgencyHints: {
      low: "Cosmetic or routine.",
      normal: "Broken, but safe and usable for a few days.",
      high: "No heat, water, power, only toilet or secure door.",
      emergency: "Danger to life or fast-spreading damage. All managers are alerted.",
    } satisfies Record<Urgency, string>,
  },
  history: {
    show: "Show changes",
    hide: "Hide changes",
    classified: "Classified it as {{summary}}",
    confirmed: "Confirmed the diagnosis",
    changed: "{{label}}: {{before}} → {{after}}",
    causeChanged: "Changed the likely cause",
    original: "Original AI answer",
    originalConfidence: "{{percent}} confident",
  },
  hazards,
  hazardSource: "Spotted in the description, without AI. If anyone is in danger, call 911.",
  emergency: {
    title: "This may be an emergency",
    steps:
      "Your managers have been alerted. Keep away from the problem, and call 911 if anyone is in danger.",
    number: "911",
    call: "Call 911",
    callAfterHours: "Call after-hours line",
    callOffice: "Call the office",
  },
  interim: { title: "While you wait", steps: interimSteps },
  related: {
    similarTitle: "May be the same problem",
    earlierInUnit: "Earlier in this unit",
    earlierInCommonArea: "Earlier in the common areas",
    closeAsDuplicate: "Close as duplicate",
    closeAsDuplicateOf: "Close as duplicate of {{original}}",
    confirmTitle: "Close this as a duplicate?",
    confirmMessage: "{{original}} stays open. Whoever reported this one is told when it is fixed.",
    reason: "This was already reported",
    closed: "Closed as a duplicate",
  },
} as const;

export const diagnosisErrors = {
  category_required: "Choose a category.",
  trade_required: "Choose a trade.",
} as const;
