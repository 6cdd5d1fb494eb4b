import {
  geoRouteQuerySchema,
  geoSuggestQuerySchema,
  MAX_SUGGESTION_COUNT,
  normalizeAddressText,
} from "@fondly/api-contract";

import { ApiError } from "../../server/src/api-error";
import { getVerifiedSession, type Routes } from "./state";

export const geoRoutes: Routes = {
  "GET /geo/suggest": (context) => {
    getVerifiedSession(context);
    const searchText = normalizeAddressText(geoSuggestQuerySchema.parse(context.query).q);
    const matches = context.state.geoSuggestions.filter(({ name, address }) =>
      normalizeAddressText(`${name} ${address}`).includes(searchText),
    );
    return { status: 200, body: { suggestions: matches.slice(0, MAX_SUGGESTION_COUNT) } };
  },

  "GET /geo/route": (context) => {
    getVerifiedSession(context);
    geoRouteQuerySchema.parse(context.query);
    if (!context.state.geoRoute) {
      throw new ApiError("no_route", "state.geoRoute is null");
    }
    return { status: 200, body: context.state.geoRoute };
  },
};
