import type { AccountRefusalReason } from "@commonkeep/domain/accounts/operations";

export const accountStrings = {
  email: "Email",
  password: "Password",
  name: "Your name",
  showPassword: "Show password",
  hidePassword: "Hide password",
  signIn: {
    tagline: "Repairs, news and bookings for your community",
    title: "Sign in",
    submit: "Sign in",
    forgotPassword: "Forgot password?",
    newHere: "New here?",
    createAccount: "Create an account",
  },
  signUp: {
    title: "Create your account",
    step: "Step 1 of 3",
    passwordHint: "At least {{length}} characters.",
    submit: "Create account",
    invitedTitle: "You're invited",
    invitedMessage:
      "Sign up and we'll fill in your invite code. Already have an account? Go back and sign in.",
  },
  reset: {
    title: "Reset your password",
    explanation: "Enter your email and we'll send you a link to choose a new password.",
    submit: "Send reset link",
    sentTitle: "Check your email",
    sentMessage: "If {{email}} has an account, a link is on its way. It may land in spam.",
    backToSignIn: "Back to sign in",
  },
  profile: {
    title: "About you",
    step: "Step 2 of 3",
    role: "How will you use Commonkeep?",
    roleRequired: "Choose the one that fits you best.",
    submit: "Continue",
  },
  roles: {
    member: { title: "Resident", description: "I own or rent a home in a community." },
    manager: { title: "Manager", description: "I'm on a board, or I manage properties." },
    provider: { title: "Technician", description: "I do repairs and want to get jobs." },
  },
  details: {
    title: "Your details",
    edit: "Edit name and phone",
    phone: "Phone",
    noPhone: "No phone number",
    phoneHints: {
      member: "Optional. A technician sees it only if you allow that on a request.",
      manager: "Optional. Technicians can call you about jobs that you send them.",
      provider: "Optional. Managers can call you about jobs that you accept.",
    },
    save: "Save details",
    saved: "Details saved",
  },
  account: {
    business: "Business profile",
    businessHint: "Trades, service area, insurance and payouts",
    clients: "Your clients",
    clientsHint: "Organizations that you work with",
    communities: "Your communities",
    appearance: "Appearance",
    themes: { system: "Automatic", light: "Light", dark: "Dark" },
    general: "Notifications and help",
    help: "Help",
    notifications: "Notification settings",
    support: "Help and support",
    privacy: "Privacy policy",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutMessage: "Unsent drafts and everything saved for offline use will leave this phone.",
  },
  deletion: {
    title: "Delete account",
    heading: "This can't be undone",
    removedTitle: "What gets deleted",
    removed: {
      community:
        "Your sign-in, name and contact details, messages, RSVPs, entry notes and request photos. Upcoming bookings are canceled.",
      provider:
        "Your sign-in, name and contact details, business profile and messages. Open offers are declined.",
    },
    keptTitle: "What organizations keep",
    kept: {
      community:
        "The record of repairs and inspections, without your name, and invoices as they were approved and paid.",
      provider:
        "Your finished jobs, under your business name, and your invoices as you issued them.",
    },
    passwordHint: "Enter your password to confirm that it's you.",
    wrongPassword: "That password isn't right.",
    submit: "Delete my account",
    done: "Your account was deleted",
  },
} as const;

const refusals: Record<AccountRefusalReason, string> = {
  role_already_set: "This account is already set up.",
  open_jobs: "You still have open jobs or unpaid invoices. Finish or cancel those first.",
};

const wrongCredentials = "That email and password don't match.";

export const accountErrors = {
  ...refusals,
  "auth/invalid-credential": wrongCredentials,
  "auth/user-not-found": wrongCredentials,
  "auth/wrong-password": wrongCredentials,
  "auth/invalid-email": "Check the email address. It needs an @ and no spaces.",
  "auth/email-already-in-use": "This email already has an account. Go back and sign in.",
  "auth/weak-password": "Choose a longer password.",
  "auth/password-does-not-meet-requirements": "Choose a stronger password.",
  "auth/user-disabled": "This account is turned off. Please contact support.",
  "auth/too-many-requests": "That was too many tries. Wait a while, or reset your password.",
  "auth/network-request-failed": "We can't reach Commonkeep. Check your connection.",
} as const;
