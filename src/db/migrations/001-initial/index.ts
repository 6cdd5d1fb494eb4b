import { ACHIEVEMENT_TABLES } from "./achievements";
import { DATE_TABLES } from "./dates";
import { DISTANCE_TABLES } from "./distances";
import { MEDIA_TABLES } from "./media";
import { PROFILE_TABLES } from "./profiles";
import { REMINDER_TABLES } from "./reminders";
import { SETTING_TABLES } from "./settings";
import { SYNC_TABLES } from "./sync";

// Synced tables have no foreign keys or secondary unique constraints, because rows arrive in any order.
export const INITIAL_MIGRATION = [
  PROFILE_TABLES,
  DATE_TABLES,
  REMINDER_TABLES,
  MEDIA_TABLES,
  ACHIEVEMENT_TABLES,
  SETTING_TABLES,
  DISTANCE_TABLES,
  SYNC_TABLES,
].join("");
