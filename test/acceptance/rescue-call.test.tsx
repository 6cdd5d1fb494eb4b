import { MINUTE_MS } from "@/domain/local-time";

import { signInTestDevices } from "../factories/account";
import { addProfile } from "../factories/journal";
import {
  advanceTime,
  createTestDevice,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
} from "../render-app";

it("rings a locked phone after one minute, and plays the message when answered", async () => {
  const device = await createTestDevice();
  const { appStatus, audio, notifier } = device.services;
  await renderApp(device, "/rescue-call");

  await pressElement("radio", "1 minute");
  await pressElement("radio", "Audio message");
  await pressButton("Schedule call");
  await runExternalEvent(() => appStatus.setValue("background"));
  await advanceTime(MINUTE_MS);
  expect(notifier.listDelivered()).toMatchObject([{ kind: "call", title: "Mom", ringtone: "marimba" }]);

  await runExternalEvent(() => notifier.tapDelivered());
  await runExternalEvent(() => appStatus.setValue("active"));
  await pressButton("Accept");
  expect(audio.currentSound).toMatchObject({ mode: "earpiece" });
  expect(await notifier.listIds()).toEqual([]);
});

it("sends no part of a call to the account", async () => {
  const device = await createTestDevice();
  const server = await signInTestDevices(device);
  await renderApp(device, "/rescue-call");
  await advanceTime(MINUTE_MS);
  server.requests.length = 0;

  await pressElement("radio", "1 minute");
  await pressButton("Schedule call");
  await advanceTime(MINUTE_MS);
  await pressButton("Accept");
  await pressButton("End");
  await runExternalEvent(() => addProfile(device.database));
  await advanceTime(MINUTE_MS);

  const sentBodies = server.requests.flatMap(({ body }) => (body ? [JSON.parse(body)] : []));
  expect(sentBodies).toEqual([{ records: [expect.objectContaining({ type: "profiles" })] }]);
});
