import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

it("names a shared file's type for both platforms", async () => {
  await sharing.shareFile("file:///a.png", { mimeType: "image/png", uniformTypeId: "public.png" });

  expect(shareAsync).toHaveBeenCalledWith("file:///a.png", { mimeType: "image/png", UTI: "public.png" });
});

it("shares text as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await sharing.shareText("Osteria Nove at 7:30");

  expect(share).toHaveBeenCalledWith({ message: "Osteria Nove at 7:30" });
});
