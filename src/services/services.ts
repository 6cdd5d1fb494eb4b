import type { ComponentType } from "react";

import type { AccountServices } from "./account-services";
import type { AiServices } from "./ai-services";
import type { ArchiveServices } from "./archive-services";
import type { CallServices } from "./call-services";
import type { GeoServices } from "./geo-services";
import type { MediaServices } from "./media-services";
import type { PasskeyServices } from "./passkey-services";
import type { SecurityServices } from "./security-services";
import type { WrappedServices } from "./wrapped-services";
import type { Cipher } from "./cipher";
import type { DateTimePickerProps } from "./date-time-picker";
import type { Device } from "./device";
import type { FileStore } from "./file-store";
import type { Observable } from "./observable";
import type { SecureStore } from "./secure-store";
import type { Sharing } from "./sharing";
import type { SqlConnection } from "./sql-connection";

/** Android has no "inactive" state. */
export type AppStatus = "active" | "inactive" | "background";

export type HapticKind = "selection" | "impact" | "success" | "error";

export interface CoreServices {
  clock: { now(): number };
  /** Returns a random UUID. */
  createId(): string;
  openSqlConnection(): Promise<SqlConnection>;
  fileStore: FileStore;
  secureStore: SecureStore;
  cipher: Cipher;
  device: Device;
  appStatus: Observable<AppStatus>;
  isOnline: Observable<boolean>;
  /** True on cellular data, on Android also on metered Wi-Fi, and until the connection type is known. */
  isMetered: Observable<boolean>;
  sharing: Sharing;
  playHaptic(kind: HapticKind): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = CoreServices &
  AccountServices &
  AiServices &
  ArchiveServices &
  CallServices &
  GeoServices &
  MediaServices &
  PasskeyServices &
  SecurityServices &
  WrappedServices;
