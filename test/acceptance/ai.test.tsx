import { inspect } from "node:util";

import { MutationCache, QueryCache } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { selectRecords, updateRecord } from "@/db/records";

import { signInTestDevices } from "../factories/account";
import { addAiKey, TEST_API_KEYS } from "../factories/ai";
import { addDateEntry, addProfile } from "../factories/journal";
import { addMediaWithFiles } from "../factories/media";
import { serializeFakeMedia } from "../fakes/media-encoder";
import {
  advanceTime,
  createTestDevice,
  fillField,
  PHONE_WINDOW,
  pressButton,
  pressElement,
  renderApp,
  resizeWindow,
  runExternalEvent,
  TABLET_WINDOW,
} from "../render-app";

async function createDevice({ hasKey = true } = {}) {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database, { zodiac: "pisces" });
  await addDateEntry(device.database, profileId, { notes: "Maya’s pasta was great. Call 415 555 0132" });
  if (hasKey) await addAiKey(device);
  // A tablet shows both AI buttons at once.
  const openProfile = () => renderApp(device, `/profiles/${profileId}`, TABLET_WINDOW);
  return { ...device, profileId, openProfile, provider: device.services.aiProvider };
}

async function submitKey(apiKey: string) {
  await fillField("API key", apiKey);
  await pressButton("Test and save");
}

describe("the key", () => {
  it("is asked for when it is missing, and rejected when it is invalid", async () => {
    const { services, openProfile } = await createDevice({ hasKey: false });
    await openProfile();

    await pressButton("Astro compatibility");
    expect(await screen.findByText("Add your key in Settings")).toBeOnTheScreen();
    await pressButton("Go to Settings");
    await submitKey("not-a-key");

    expect(await screen.findByText("Key rejected")).toBeOnTheScreen();
    expect(services.secureStore.secrets.has("ai-key")).toBe(false);
  });

  it("reaches neither the app's server, the database nor the query client", async () => {
    const spies = [jest.spyOn(QueryCache.prototype, "add"), jest.spyOn(MutationCache.prototype, "add")];
    const device = await createDevice({ hasKey: false });
    const server = await signInTestDevices(device);
    await renderApp(device, "/settings/ai");
    await submitKey(` ${TEST_API_KEYS.openai}\n`);
    await device.openProfile();
    await pressButton("Date ideas");
    await pressButton("Send to OpenAI");
    await advanceTime(60_000);

    const tables = await device.database.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const rows = await Promise.all(
      tables.map(({ name }) => device.database.selectRows(`SELECT * FROM ${name}`)),
    );
    const cacheEntries = spies
      .flatMap(({ mock }) => mock.calls)
      .map(([entry]) => [entry.queryKey, entry.state]);
    expect(device.provider.requests.at(-1).headers.authorization).toBe(`Bearer ${TEST_API_KEYS.openai}`);
    expect(server.requests.length).toBeGreaterThan(0);
    expect(
      inspect([server.requests, rows, cacheEntries], {
        depth: null,
        maxArrayLength: null,
        maxStringLength: null,
      }),
    ).not.toContain(TEST_API_KEYS.openai);
  });

  it("can be tested, given another model and removed", async () => {
    const device = await createDevice();
    await renderApp(device, "/settings/ai");

    await pressButton(/^Test key/);
    expect(await screen.findByText("Your key works")).toBeOnTheScreen();
    await pressButton(/^Model/);
    await pressElement("radio", "gpt-4.1");
    expect(await screen.findByRole("button", { name: "Model, gpt-4.1" })).toBeOnTheScreen();
    await pressButton("Remove key");
    await pressButton("Remove");

    expect(await screen.findByLabelText("API key")).toHaveDisplayValue("");
    expect(device.services.secureStore.secrets.has("ai-key")).toBe(false);
  });

  it("is deleted at the first launch after a reinstall", async () => {
    const device = await createTestDevice({ isOnboarded: false });
    device.services.secureStore.secrets.set("ai-key", `openai:${TEST_API_KEYS.openai}`);

    await renderApp(device);

    expect(device.services.secureStore.secrets.has("ai-key")).toBe(false);
  });
});

it("hides the AI buttons when the switch is off", async () => {
  const device = await createDevice();
  await renderApp(device, "/settings/ai");

  await pressElement("switch", "AI features");
  await device.openProfile();

  expect(await screen.findByRole("button", { name: "Edit details" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Astro compatibility|Date ideas/ })).toBeNull();
});

it("asks for the user's sign once, and for consent once per feature and provider", async () => {
  const device = await createDevice();
  await device.openProfile();
  await pressButton("Astro compatibility");
  await pressElement("radio", "Leo");
  await pressButton("Send to OpenAI");
  await pressButton("Close");

  await pressButton("Astro compatibility");
  expect(await screen.findByText("A slow burn with real warmth")).toBeOnTheScreen();
  await pressButton("Close");
  await pressButton("Date ideas");
  await pressButton("Not now");
  await runExternalEvent(() => addAiKey(device, "anthropic"));
  await pressButton("Astro compatibility");

  expect(await screen.findByText("This will be sent to Anthropic")).toBeOnTheScreen();
  expect(device.provider.requests).toHaveLength(2);
});

it("sends the text that the consent showed, and plans an idea in one tap", async () => {
  const { database, provider, openProfile } = await createDevice();
  provider.replyText = '{"ideas":[{"title":"Picnic","description":"Bring cheese."}]}';
  await openProfile();
  await pressButton("Date ideas");
  const shownText = (await screen.findByText("- [name]’s pasta was great. Call [contact]")).props.children;
  const shownInstructions = screen.getByText(/^Suggest 3 ideas/).props.children;

  await pressButton("Send to OpenAI");
  await pressButton("Plan this date");

  expect(provider.requests.map(({ body }) => [body.instructions, body.input[0].content[0].text])).toEqual([
    [shownInstructions, shownText],
  ]);
  expect(await screen.findByText(/^Planned:/)).toBeOnTheScreen();
  expect(await selectRecords(database, "date_entries", "WHERE status = 'planned'")).toMatchObject([
    { notes: "Picnic: Bring cheese." },
  ]);
});

it("says to try later at a rate limit, and retries on request", async () => {
  const { provider, openProfile } = await createDevice();
  provider.outcome = "rate limit";
  await openProfile();
  await pressButton("Date ideas");
  await pressButton("Send to OpenAI");
  expect(await screen.findByText("Try later")).toBeOnTheScreen();

  provider.outcome = "reply";
  await pressButton("Try again");

  expect(await screen.findByText("Make fresh pasta together")).toBeOnTheScreen();
});

it("keeps a reply when the profile's layout changes", async () => {
  const { provider, openProfile } = await createDevice();
  await openProfile();
  await pressButton("Date ideas");
  await pressButton("Send to OpenAI");

  await resizeWindow(PHONE_WINDOW);

  expect(screen.getByText("Make fresh pasta together")).toBeOnTheScreen();
  expect(provider.requests).toHaveLength(1);
});

it("aborts the request on Cancel", async () => {
  const { services, provider, openProfile } = await createDevice();
  const runTask = jest.spyOn(services.aiClient, "runTask");
  provider.outcome = "no response";
  await openProfile();
  await pressButton("Date ideas");
  await pressButton("Send to OpenAI");

  await pressButton("Cancel");

  expect(runTask.mock.calls.map(([, , signal]) => signal.aborted)).toEqual([true]);
});

describe("photo badges", () => {
  async function labelPhoto() {
    const device = await createDevice();
    const { database, services, profileId } = device;
    const original = serializeFakeMedia({ pixels: "beach", width: 4000, height: 3000, metadata: "GPS" });
    const { id } = await addMediaWithFiles({ database, fileStore: services.fileStore }, profileId, {
      original,
    });
    await renderApp(device, `/media/${id}?profileId=${profileId}`);
    await pressButton("Photo badges");
    const [shownSource] = [(await screen.findByLabelText("The photo that is sent")).props.source].flat();
    await pressButton("Send to OpenAI");
    await screen.findByText("Golden hour");
    return { ...device, mediaId: id, shownUrl: shownSource.uri };
  }

  it("send the downscaled copy that the consent showed, without metadata", async () => {
    const { provider, shownUrl } = await labelPhoto();

    expect(provider.requests.map(({ body }) => body.input[0].content[0].image_url)).toEqual([shownUrl]);
    expect(JSON.parse(atob(shownUrl.split(",")[1]))).toEqual({ pixels: "beach", width: 1024, height: 768 });
  });

  it("can be removed and restored", async () => {
    await labelPhoto();

    await pressButton("Remove badge Golden hour");
    expect(screen.queryByText("Golden hour")).toBeNull();
    await pressButton("Undo");

    expect(await screen.findByText("Golden hour")).toBeOnTheScreen();
  });

  it("disappear when the photo moves to the Vault", async () => {
    const { database, mediaId } = await labelPhoto();

    await runExternalEvent(() =>
      database.runTransaction((transaction) =>
        updateRecord(transaction, "media", mediaId, { vaulted: true }),
      ),
    );

    expect(screen.queryByText(/Golden hour|Photo badges/, { includeHiddenElements: true })).toBeNull();
  });
});
