// The subset of WebAuthn's JSON types that the API exchanges. The app adds the PRF extension to the options.
// The credential schemas omit `clientExtensionResults`: parsing a credential removes its PRF output.
import { z } from "zod";

const MAX_CREDENTIAL_ID_LENGTH = 1364;
const MAX_BINARY_FIELD_LENGTH = 16_384;

const base64UrlSchema = z
  .string()
  .max(MAX_BINARY_FIELD_LENGTH)
  .regex(/^[A-Za-z0-9_-]+$/, "Expected unpadded base64url");
const credentialIdSchema = base64UrlSchema.max(MAX_CREDENTIAL_ID_LENGTH);

export const creationOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: base64UrlSchema, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: z.literal("public-key"), alg: z.int() })),
  timeout: z.int(),
  attestation: z.literal("none"),
  authenticatorSelection: z.object({
    residentKey: z.literal("required"),
    requireResidentKey: z.literal(true),
    userVerification: z.literal("required"),
  }),
});
export type CreationOptions = z.infer<typeof creationOptionsSchema>;

export const requestOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rpId: z.string(),
  timeout: z.int(),
  userVerification: z.literal("required"),
});
export type RequestOptions = z.infer<typeof requestOptionsSchema>;

export const registrationCredentialSchema = z.object({
  id: credentialIdSchema,
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});
export type RegistrationCredential = z.infer<typeof registrationCredentialSchema>;

export const authenticationCredentialSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});
export type AuthenticationCredential = z.infer<typeof authenticationCredentialSchema>;
