import {
  verifySecretRequestSchema,
  wrappedSecretRequestSchema,
  type AccountResponse,
} from "@fondly/api-contract";

import { ApiError } from "../../server/src/api-error";
import { countMediaBytes } from "./media-routes";
import {
  deleteMatchingEntries,
  getSession,
  getVerifiedSession,
  revokeCredentials,
  type Routes,
} from "./state";

export const accountRoutes: Routes = {
  "GET /account": (context) => {
    const { account } = getSession(context).passkey;
    const body: AccountResponse = {
      accountId: account.id,
      createdAt: account.createdAt,
      mediaBytes: countMediaBytes(account),
      mediaQuotaBytes: context.state.mediaQuotaBytes,
    };
    return { status: 200, body };
  },

  "POST /account/verify-secret": (context) => {
    const session = getSession(context);
    const { recoveryToken } = verifySecretRequestSchema.parse(context.body);
    if (recoveryToken !== session.passkey.account.recoveryToken) {
      throw new ApiError("invalid_recovery_token", "recoveryToken is not this account's");
    }
    session.isSecretVerified = true;
    return { status: 204 };
  },

  "PUT /account/wrapped-secret": (context) => {
    const { passkey } = getVerifiedSession(context);
    passkey.wrappedSecret = wrappedSecretRequestSchema.parse(context.body).wrappedSecret;
    return { status: 204 };
  },

  "DELETE /account": (context) => {
    const { account } = getSession(context).passkey;
    revokeCredentials(context.state, account);
    deleteMatchingEntries(context.state.challenges, ({ owner }) => owner?.accountId === account.id);
    context.state.accounts.delete(account.id);
    return { status: 204 };
  },
};
