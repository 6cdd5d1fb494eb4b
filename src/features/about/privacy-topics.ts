// Keep this text in step with docs/privacy.md, which names the code behind each statement.
import type { IconName } from "@/components/Icon";

interface PrivacyTopic {
  icon: IconName;
  title: string;
  /** Who receives the data, and when. */
  recipient: string;
  text: string;
}

const ACCOUNT_TOPICS: PrivacyTopic[] = [
  {
    icon: "sync-outline",
    title: "Your journal, encrypted",
    recipient: "To Fondly's server, while you're signed in",
    text: "Everything is encrypted on this device first, so the server can't read it. Photos, videos and Vault items are sent the same way, or not at all if you turn off Media backup. What you delete is erased there after 30 days.",
  },
  {
    icon: "eye-outline",
    title: "What the server can tell",
    recipient: "Fondly's server, whenever you sync",
    text: "How many items of each kind you have, their sizes, when they change, which Wrapped years you saved, and when and from which internet address you connect. Your account has no name, email or phone number.",
  },
  {
    icon: "car-outline",
    title: "Addresses and drive times",
    recipient: "To Fondly's server, while you're signed in",
    text: "What you type in an address or place field is sent for suggestions, with your rough area. The exact map positions of your home and each person's address are sent for drive times. The server reads these to answer, and doesn't keep them.",
  },
];

const ON_DEMAND_TOPICS: PrivacyTopic[] = [
  {
    icon: "map-outline",
    title: "Maps and finding an address",
    recipient: "To Apple on iPhone and iPad, Google on Android",
    text: "Opening a map sends that place. “Find” sends the address you typed, and “Use current location” sends where you are. Fondly never follows your location.",
  },
  {
    icon: "sparkles-outline",
    title: "AI features",
    recipient: "To OpenAI or Anthropic, with your own key",
    text: "Two zodiac signs, date notes without profile names or contact details, or one photo that isn't in your Vault. You see exactly what goes the first time. The provider may keep a copy under its own terms. Your key never goes to Fondly's server.",
  },
  {
    icon: "share-outline",
    title: "Sharing and exporting",
    recipient: "To the app or person you pick",
    text: "“Tell a friend” shares who, where and when. A Wrapped card has names and faces only if you turn them on. An export is your whole journal and isn't encrypted; it has Vault items only if you include them. Anyone you give your recovery code to can open your account.",
  },
  {
    icon: "call-outline",
    title: "Calls, messages and Instagram",
    recipient: "To the app that opens",
    text: "Tapping a number, an email address or a handle hands just that detail to its app.",
  },
];

const DEVICE_TOPICS: PrivacyTopic[] = [
  {
    icon: "scan-outline",
    title: "Reading screenshots",
    recipient: "On this device",
    text: "Google's ML Kit reads the text right here, so the picture and its words aren't uploaded. ML Kit normally sends Google usage statistics. Fondly is built to switch that off, but can't see inside Google's code.",
  },
  {
    icon: "images-outline",
    title: "Photos and videos",
    recipient: "In Fondly's own storage",
    text: "Photos lose their location when you add them. Videos are kept as they are, with any location in them. Moving something to the Vault doesn't remove the original from your photo library.",
  },
  {
    icon: "notifications-outline",
    title: "Reminders and Rescue Call",
    recipient: "Scheduled on this device",
    text: "No server sends them. A reminder's title can show on your lock screen or watch, unless App lock is on.",
  },
  {
    icon: "phone-portrait-outline",
    title: "Your screen",
    recipient: "Hidden in the app switcher",
    text: "On Android, this also blocks screenshots and recordings of all of Fondly. On iPhone and iPad, they're blocked only in the Vault.",
  },
];

const BACKUP_TOPICS: PrivacyTopic[] = [
  {
    icon: "logo-apple",
    title: "iPhone and iPad",
    recipient: "To iCloud or your computer, if you back up",
    text: "Your device backup includes your journal, and can include the keychain with your Vault and AI keys. Vault files stay encrypted in it. An older backup can still hold what you've since deleted or moved to the Vault.",
  },
  {
    icon: "logo-android",
    title: "Android",
    recipient: "Not in your Google backup",
    text: "To take your journal to a new phone, export it or create an account.",
  },
];

export const PRIVACY_SECTIONS = [
  { title: "With an account", topics: ACCOUNT_TOPICS },
  { title: "Only when you tap", topics: ON_DEMAND_TOPICS },
  { title: "Device backups", topics: BACKUP_TOPICS },
  { title: "On this device", topics: DEVICE_TOPICS },
];
