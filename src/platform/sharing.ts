import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { MINUTE_MS } from "@/domain/local-time";
import type { Sharing } from "@/services/sharing";
import { runSystemDialog } from "@/services/system-dialog";

export const sharing: Sharing = {
  shareFile: (uri, { mimeType, uniformTypeId }) =>
    runSystemDialog(() => shareAsync(uri, { mimeType, UTI: uniformTypeId })),
  async shareText(message) {
    await runSystemDialog(() => Share.share({ message }));
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};

// Android reports only the chooser's result, and an upload can start later. iOS reports the end of the chosen
// activity, even a cancelled one after which the user can still choose another.
export const SHARED_FILE_RETENTION_MS = (Platform.OS === "android" ? 15 : 5) * MINUTE_MS;
