import { type BrowserContext, expect } from "@playwright/test";

import { copyPasskeys, createAccount } from "./support/account-steps";
import { type ApiServer, startApiServer } from "./support/api-server";
import { test as previewTest } from "./support/fixtures";
import { PreviewApp } from "./support/preview-app";
import { expectText } from "./support/visible-text";

const PROFILE_FIELDS = {
  Name: "Philippa Quennell",
  Notes: "Keeps bees on her rooftop and hates cilantro",
  Address: "77 Quillwort Street, Alderbrook",
};
// None of these occurs in the public town list, which is also in the server's database.
const PRIVATE_WORDS = ["Philippa", "Quennell", "rooftop", "cilantro", "Quillwort", "Alderbrook"];
const SAMPLE_BYTE_COUNT = 32;
const SAMPLE_INTERVAL_BYTES = 512;

const test = previewTest.extend<{ server: ApiServer; createDevice(): Promise<PreviewApp> }>({
  async server({ previewUrl }, provide) {
    const server = await startApiServer(previewUrl);
    await provide(server);
    await server.close();
  },
  /** Each device is a browser context with its own storage. An uncaught error on any of them fails the test. */
  async createDevice({ browser, previewUrl, server }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async () => {
      const localStorage = [{ name: "preview-api-url", value: server.url }];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      });
      contexts.push(context);
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      const device = new PreviewApp(await context.newPage());
      await device.openPath("/");
      return device;
    });
    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
  },
});

// Each test builds and starts the server.
test.slow();

async function addProfileAsGuest(device: PreviewApp) {
  await device.runPreviewAction("Skip onboarding");
  await device.openPath("/profiles/new");
  for (const [label, text] of Object.entries(PROFILE_FIELDS)) await device.fillField(label, text);
  await device.tapButton("Save profile");
  await device.findByRole("button", "Add photos").waitFor();
}

/** Returns the contents of the device's originals and thumbnails, ordered by file name. */
async function readMediaFiles({ page }: PreviewApp) {
  const files = await page.evaluate(async () => {
    const requests = await (await caches.open("preview-files")).keys();
    const urls = requests.map(({ url }) => url).filter((url) => url.includes("/documents/media/"));
    return Promise.all(
      urls.sort().map(async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer())),
    );
  });
  return files.map((bytes) => Buffer.from(bytes));
}

function sampleBytes(file: Buffer) {
  return Array.from({ length: Math.floor(file.length / SAMPLE_INTERVAL_BYTES) }, (_, index) =>
    file.subarray(index * SAMPLE_INTERVAL_BYTES).subarray(0, SAMPLE_BYTE_COUNT),
  );
}

/** Returns the patterns that `content` holds as bytes, as hexadecimal, or as base64 at any alignment. */
function findPatterns(content: Buffer, patterns: Buffer[]) {
  return patterns.filter((pattern) => {
    const base64Texts = [0, 1, 2].map((offset) =>
      // The last character before the padding depends on the byte that follows the pattern.
      pattern.subarray(offset).toString("base64").replace(/.=+$/, ""),
    );
    return [pattern, pattern.toString("hex"), ...base64Texts].some((encoded) => content.includes(encoded));
  });
}

test("a journal reaches a second device, and the server holds none of its text or image bytes", async ({
  server,
  createDevice,
}) => {
  const [phone, tablet] = [await createDevice(), await createDevice()];

  await test.step("a guest adds a profile with a photo", async () => {
    await addProfileAsGuest(phone);
    await phone.selectPreviewOption("Photo picker", "my own files");
    await phone.tapButton("Add photos");
    const fileChooser = phone.page.waitForEvent("filechooser");
    await phone.tapButton(/^Choose from library/);
    await (await fileChooser).setFiles(`${__dirname}/../dev/demo/portraits/maya-1.jpg`);
    await phone.findByRole("button", "Photo 1 of 1").waitFor();
  });

  const recoveryCode = await test.step("the guest creates an account", async () => {
    await phone.openPath("/account");
    return createAccount(phone);
  });

  await test.step("the journal and the photo are backed up", async () => {
    await expectText(phone, "Your journal is in sync");
    await expectText(phone, "1 of 1 backed up");
  });

  const phoneFiles = await readMediaFiles(phone);
  expect(phoneFiles).toHaveLength(2);

  await test.step("the passkey alone brings everything to the second device", async () => {
    await copyPasskeys(phone, tablet);
    await tablet.tapButton("Sign in");
    await tablet.tapButton("Sign in with a passkey");
    await tablet.tapButton("Open my journal");
    await tablet.tapButton(/^Philippa Quennell/);
    for (const text of Object.values(PROFILE_FIELDS)) await expectText(tablet, text);
    await tablet.tapButton("Photo 1 of 1");
    await expect.poll(() => readMediaFiles(tablet)).toEqual(phoneFiles);
  });

  await test.step("typing the address while signed in asks the server for suggestions", async () => {
    await tablet.openPath("/profiles/new");
    const suggestions = tablet.page.waitForResponse(/\/geo\/suggest\?.*Quillwort/);
    await tablet.fillField("Address", PROFILE_FIELDS.Address);
    await suggestions;
  });

  await test.step("the database, media directory and logs hold no plaintext", async () => {
    const texts = [...PRIVATE_WORDS, recoveryCode].flatMap((text) => [text, text.toLowerCase()]);
    const patterns = [...texts.map((text) => Buffer.from(text)), ...phoneFiles.flatMap(sampleBytes)];
    const [databaseDump, mediaFiles, logs] = [
      await server.dumpDatabase(),
      server.readMediaFiles(),
      server.readLogs(),
    ];

    // Positive controls: each source has content, and the search finds what is there.
    expect(findPatterns(databaseDump, [Buffer.from("profiles")])).toHaveLength(1);
    expect(findPatterns(logs, [Buffer.from("/geo/suggest")])).toHaveLength(1);
    expect(mediaFiles).toHaveLength(phoneFiles.length);
    const encodedPlaintext = Buffer.concat([Buffer.from(texts.join()), ...phoneFiles]).toString("base64");
    expect(findPatterns(Buffer.from(encodedPlaintext), patterns)).toHaveLength(patterns.length);

    for (const content of [databaseDump, ...mediaFiles, logs])
      expect(findPatterns(content, patterns).map(String)).toEqual([]);
  });
});

test("the recovery code unlocks a device without PRF, and replaces a lost passkey", async ({
  createDevice,
}) => {
  const [phone, tablet, newPhone] = [await createDevice(), await createDevice(), await createDevice()];
  await addProfileAsGuest(phone);
  await phone.openPath("/account");
  const recoveryCode = await createAccount(phone);
  await expectText(phone, "Your journal is in sync");

  await copyPasskeys(phone, tablet);
  await tablet.selectPreviewOption("Passkey PRF", "none");
  await tablet.tapButton("Sign in");
  await tablet.tapButton("Sign in with a passkey");
  await tablet.fillField("Recovery code", recoveryCode);
  await tablet.tapButton("Unlock my journal");
  await tablet.tapButton("Open my journal");
  await expectText(tablet, PROFILE_FIELDS.Name);

  await newPhone.tapButton("Sign in");
  await newPhone.tapButton(/Use your recovery code/);
  await newPhone.fillField("Recovery code", recoveryCode);
  await newPhone.tapButton("Create a new passkey");
  await newPhone.tapButton("Open my journal");
  await expectText(newPhone, PROFILE_FIELDS.Name);

  await phone.openPath("/account");
  await expectText(phone, "You were signed out");
});
