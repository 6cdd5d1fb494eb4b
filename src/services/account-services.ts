import type { ApiClient } from "./api-client";

export interface AccountServices {
  apiClient: ApiClient;
}
