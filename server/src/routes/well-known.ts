// iOS and Android fetch these files from PASSKEY_DOMAIN before they let the app use its passkeys.
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

const appleAssociationSchema = z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) });

const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

export const wellKnownRoutes: FastifyPluginAsyncZod = async (app) => {
  const { APPLE_APP_IDS, ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS } = app.config;

  app.get(
    "/.well-known/apple-app-site-association",
    {
      config: { access: "public", rateLimit: false },
      schema: { summary: "Associate the iOS app with the domain", response: { 200: appleAssociationSchema } },
    },
    async () => ({ webcredentials: { apps: APPLE_APP_IDS } }),
  );

  app.get(
    "/.well-known/assetlinks.json",
    {
      config: { access: "public", rateLimit: false },
      schema: { summary: "Associate the Android app with the domain", response: { 200: assetLinksSchema } },
    },
    async () => {
      if (ANDROID_PACKAGE_NAME === undefined) {
        return [];
      }
      return [
        {
          relation: [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
          ],
          target: {
            namespace: "android_app",
            package_name: ANDROID_PACKAGE_NAME,
            sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
          },
        },
      ];
    },
  );
};
