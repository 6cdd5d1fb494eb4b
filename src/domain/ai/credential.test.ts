import { aiCredentialFormSchema } from "./credential";

it.each([" sk-abc\n", "\u200esk-abc", "“sk-abc”", "Bearer sk-abc", 'export OPENAI_API_KEY="sk-abc"'])(
  "reads the pasted text %j as the key alone",
  (apiKey) => {
    expect(aiCredentialFormSchema.parse({ provider: "openai", apiKey }).apiKey).toBe("sk-abc");
  },
);

it.each([
  ["openai", "  ", /Paste your key/],
  ["openai", "sk-abc\ndef", /no spaces/],
  ["openai", "x".repeat(501), /too long/],
  ["openai", "sk-ant-abc", /an Anthropic key/],
  ["anthropic", "sk-proj-abc", /an OpenAI key/],
])("refuses for %s the key %j", (provider, apiKey, expectedMessage) => {
  expect(aiCredentialFormSchema.safeParse({ provider, apiKey }).error.issues[0].message).toMatch(
    expectedMessage,
  );
});
