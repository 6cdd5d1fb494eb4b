import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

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
