import { createFakeServices } from "@test/fakes/services";

import { createApiClient, SESSION_TOKEN_NAME } from "./api-client";
import { NetworkError } from "./api-errors";

async function createSignedInServices() {
  const services = createFakeServices();
  await services.secureStore.writeSecret(SESSION_TOKEN_NAME, "stored-token");
  return services;
}

describe("the API client", () => {
  it.each([
    [undefined, "Bearer stored-token"],
    ["other-token", "Bearer other-token"],
    [null, undefined],
  ])("given the token %s, sends the Authorization header %s", async (token, expectedHeader) => {
    const { apiClient, network } = await createSignedInServices();

    await apiClient.sendRequest({ method: "GET", path: "/health", token });

    expect(network.server.requests[0].headers.Authorization).toBe(expectedHeader);
  });

  it("sends no Content-Type without a body", async () => {
    const { apiClient, network } = createFakeServices();

    await apiClient.sendRequest({ method: "POST", path: "/auth/login/options" });

    expect(network.server.requests[0].headers).not.toHaveProperty("Content-Type");
  });

  it("reports the token that the server answers with 401", async () => {
    const { apiClient } = await createSignedInServices();
    const listener = jest.fn();
    apiClient.subscribeToRejectedTokens(listener);

    const response = apiClient.sendRequest({ method: "GET", path: "/account" });

    await expect(response).rejects.toMatchObject({ name: "ApiError", status: 401, code: "unauthorized" });
    expect(listener).toHaveBeenCalledWith("stored-token");
  });

  it("rejects with a NetworkError while offline", async () => {
    const { apiClient, isOnline } = createFakeServices();
    isOnline.setValue(false);

    await expect(apiClient.sendRequest({ method: "GET", path: "/health" })).rejects.toThrow(NetworkError);
  });

  it("reads the Retry-After header of a response that is not the API's own", async () => {
    const apiClient = createApiClient({
      ...createFakeServices(),
      baseUrl: "https://api.fondly.test",
      adapter: async () => ({ status: 429, data: "<html></html>", headers: { "retry-after": "30" } }),
    });

    const response = apiClient.sendRequest({ method: "GET", path: "/health" });

    await expect(response).rejects.toMatchObject({ status: 429, code: null, retryAfterMs: 30_000 });
  });
});
