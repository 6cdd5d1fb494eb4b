import { addProfile } from "@test/factories/journal";
import { createTestDevice, pressButton, renderApp, runExternalEvent, waitUntilIdle } from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";

import { showToast } from "./ToastHost";

async function openGallery() {
  const device = await createTestDevice();
  await addProfile(device.database, { name: "Maya" });
  return { database: device.database, app: await renderApp(device) };
}

describe("Touchable", () => {
  it("opens a screen once on a double tap", async () => {
    const { app } = await openGallery();
    const card = screen.getByRole("button", { name: /^Maya,/ });

    fireEvent.press(card);
    fireEvent.press(card);
    await waitUntilIdle();
    await pressButton("Back");

    expect(app.getPathname()).toBe("/");
  });
});

describe("ToastHost", () => {
  const showMessage = () => runExternalEvent(() => showToast({ message: "Saved" }));

  it("hides a toast while a later sheet is open", async () => {
    await openGallery();
    await showMessage();

    await pressButton("Quick actions");
    expect(screen.queryByText("Saved")).toBeNull();

    await pressButton("Close");
    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });

  it("shows a toast above an earlier sheet", async () => {
    await openGallery();
    await pressButton("Quick actions");

    await showMessage();

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });
});

describe("MissingRecordScreen", () => {
  it("keeps its Back button while a retry is loading", async () => {
    const { database } = await openGallery();
    jest
      .spyOn(database, "readSnapshot")
      .mockRejectedValueOnce(new Error("disk I/O error"))
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton(/^Maya,/);

    await pressButton("Try again");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
  });
});
