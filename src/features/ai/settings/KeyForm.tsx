import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormTextField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { showToast } from "@/components/ToastHost";
import { useOpenUrl } from "@/components/use-open-url";
import { saveAiKey } from "@/db/ai-connection";
import { useDatabase } from "@/db/hooks/database-context";
import { aiCredentialFormSchema } from "@/domain/ai/credential";
import { AI_PROVIDERS, type AiProvider, aiProviderSchema } from "@/domain/ai/settings";
import { useServices } from "@/services/services-context";

import { useAbortSignal } from "../request/use-abort-signal";
import { AiErrorNotice } from "./AiErrorNotice";

interface KeyFormProps {
  /** The provider of the key that a save replaces, or null for the first key. */
  storedProvider: AiProvider | null;
  onClose(): void;
}

const PROVIDER_OPTIONS = aiProviderSchema.options.map((value) => ({
  value,
  label: AI_PROVIDERS[value].name,
}));

export function KeyForm({ storedProvider, onClose }: KeyFormProps): ReactNode {
  const database = useDatabase();
  const { aiClient, secureStore, playHaptic } = useServices();
  const openUrl = useOpenUrl();
  const { createSignal, abortRequest } = useAbortSignal();
  const { control, getValues, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(aiCredentialFormSchema),
    defaultValues: { provider: storedProvider ?? "openai", apiKey: "" },
  });
  const { field: providerField } = useController({ control, name: "provider" });
  const provider = providerField.value;
  const { name, keysUrl } = AI_PROVIDERS[provider];

  const mutation = useMutation({
    // The key is read from the form, because the query client keeps a mutation's variables.
    async mutationFn() {
      const credential = aiCredentialFormSchema.parse(getValues());
      await aiClient.verifyCredential(credential, createSignal());
      await saveAiKey(database, secureStore, credential);
    },
    gcTime: 0,
    onSuccess() {
      playHaptic("success");
      showToast({ message: "Your key works, and it's saved" });
      onClose();
    },
  });
  const submitKey = handleSubmit(() => {
    Keyboard.dismiss();
    mutation.mutate(undefined, { onError: () => playHaptic("error") });
  }, mutation.reset);

  function cancelTest(): void {
    abortRequest();
    mutation.reset();
  }

  function selectProvider(newProvider: AiProvider): void {
    cancelTest();
    providerField.onChange(newProvider);
    clearErrors();
  }

  return (
    <Card>
      <SegmentedControl
        label="Provider"
        options={PROVIDER_OPTIONS}
        value={provider}
        onChange={selectProvider}
      />
      <FormTextField
        control={control}
        name="apiKey"
        label="API key"
        placeholder={`Paste your ${name} key`}
        secureTextEntry
        // iOS otherwise treats a secure field as a password, and offers to save it to iCloud Keychain.
        textContentType="oneTimeCode"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitKey()}
      />
      {mutation.error && <AiErrorNotice error={mutation.error} provider={provider} />}
      <Button label="Test and save" isLoading={mutation.isPending} onPress={() => void submitKey()} />
      {mutation.isPending && <Button variant="secondary" label="Cancel" onPress={cancelTest} />}
      {storedProvider && !mutation.isPending && (
        <Button variant="secondary" label="Keep my current key" onPress={onClose} />
      )}
      <AppText variant="caption" align="center">
        {`Your key stays in this device's keychain and goes only to ${name}, which bills you directly.`}
      </AppText>
      <Button
        variant="plain"
        icon="open-outline"
        label={`Get a key from ${name}`}
        onPress={() => openUrl(keysUrl)}
      />
    </Card>
  );
}
