import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import {
  downloadArchive,
  pickArchive,
  setFreeStorage,
  setReadDelay,
  waitForText,
} from "../../support/archive-steps";
import type { Scenario } from "../scenario";

function replaceJournalText(bytes: Uint8Array, pattern: string | RegExp, replacement: string) {
  const entries = unzipSync(bytes);
  const text = strFromU8(entries["journal.json"]).replace(pattern, replacement);
  return zipSync({ ...entries, "journal.json": strToU8(text) }, { level: 0 });
}

export const runScenario: Scenario = async (app, captureScreen) => {
  async function captureState(text: string | RegExp, screenName: string) {
    await waitForText(app, text);
    await captureScreen(screenName);
  }

  await app.runPreviewAction("Load demo journal");
  await app.openPath("/settings/export");
  const bytes = replaceJournalText(
    await downloadArchive(app, "Export my journal"),
    '"vaulted": false',
    '"vaulted": true',
  );
  await app.openPath("/settings/delete-data");
  await app.tapButton("Delete all data");
  await app.tapButton("Delete for good");
  await waitForText(app, "Continue as guest");
  await app.openPath("/");

  await app.tapButton("Restore an export");
  await captureState("Bring your journal back", "selection");
  await pickArchive(app, bytes.subarray(0, 5000));
  await captureState("That file is incomplete", "truncated");
  await pickArchive(app, replaceJournalText(bytes, "original.jpg", "original.png"));
  await captureState("is missing from that export", "missing-file");

  await pickArchive(app, bytes);
  await captureState("entries are added", "preview");
  await setFreeStorage(app, 1e6);
  await app.tapButton("Restore");
  await captureState("Not enough storage", "no-storage");
  await setFreeStorage(app, 1e10);
  await setReadDelay(app, 700);
  await app.tapButton("Restore");
  await captureState(/^[1-9]\d?% done/, "progress");
  await setReadDelay(app, 0);
  await captureState("Your journal is restored", "restored");
  await app.tapButton("Open my journal");
  await captureState("Maya", "gallery");

  await app.openPath("/restore");
  const editedBytes = replaceJournalText(bytes, '"updatedAt": 1', '"updatedAt": 2');
  await pickArchive(app, replaceJournalText(editedBytes, /"updatedAt": 1\d+/, '"updatedAt": 1'));
  await captureState("newer edit stays", "merge");
  await pickArchive(app, replaceJournalText(bytes, '"partCount": 1', '"partCount": 2'));
  await captureState("Every entry is already here", "part-preview");
  await app.tapButton("Restore");
  await captureState("Choose part 2", "part-restored");

  await app.runPreviewAction("Corrupt encrypted files");
  await app.openPath("/settings/export");
  await app.tapElement("switch", /^Include the Vault/);
  await downloadArchive(app, "Unlock and export");
  await captureState(/damaged items? left out/, "export-damaged-vault");

  await app.runPreviewAction("Delete the root secret");
  await app.openPath("/restore");
  await pickArchive(app, bytes);
  await app.tapButton("Restore");
  await captureState("needs its recovery code", "missing-secret");
};
