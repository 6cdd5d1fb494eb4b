import { FIXED_ROUTE, FIXED_SUGGESTIONS } from "../../../test/fakes/geo";
import { createAccount } from "../../support/account-steps";
import { delayRequests, routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";

const SUGGEST_URL_PATTERN = "/api/geo/suggest*";

export const runScenario: Scenario = async (app, captureScreen) => {
  const { page } = app;
  const { state } = await routeToInMemoryServer(page);
  Object.assign(state, { geoSuggestions: FIXED_SUGGESTIONS, geoRoute: FIXED_ROUTE });
  await createAccount(app);
  await app.runPreviewAction("Load demo journal");

  await app.openPath("/");
  await app.tapButton(/^Theo,/);
  await page.getByText("14 min").waitFor();
  await captureScreen("route");
  await app.tapButton("Add a date");
  await app.fillField("Place", "Riv");
  await app.findByRole("button", "Hide suggestions").scrollIntoViewIfNeeded();
  await page.getByText(/OpenStreetMap/).waitFor();
  await captureScreen("place-suggestions");

  await app.openPath("/settings");
  await app.tapButton(/^Home address/);
  await app.findByRole("button", "Show map").waitFor();
  await captureScreen("home-address");
  const resumeRequests = await delayRequests(page, SUGGEST_URL_PATTERN);
  await app.fillField("Your address", "alder");
  await captureScreen("searching");
  resumeRequests();
  await app.fillField("Your address", "alderbrook");
  await page.getByText(/OpenStreetMap/).waitFor();
  await captureScreen("suggestions");

  await page.route(SUGGEST_URL_PATTERN, (route) => route.abort());
  await app.fillField("Your address", "williams");
  await app.findByRole("button", "Try again").waitFor();
  await captureScreen("server-failed");
  await app.selectPreviewOption("Network", "offline");
  await captureScreen("offline");
  await app.tapButton("Hide suggestions");
  await captureScreen("kept-as-typed");
};
