import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { TextField } from "@/components/TextField";
import {
  parseRecoveryCode,
  RECOVERY_CODE_CHARACTER_COUNT,
  type RecoveryCodeParseResult,
} from "@/crypto/recovery-code";
import { deriveRootSecret, type RootSecret } from "@/crypto/root-secret";
import { useServices } from "@/services/services-context";

interface RecoveryCodeFormProps {
  submitLabel: string;
  /** Receives the secret of a well-formed code. Resolves to a message for the field, or to null on success. */
  onSubmit(secret: RootSecret): Promise<string | null>;
}

const MAX_INPUT_LENGTH = 200;

function describeParseError(result: Exclude<RecoveryCodeParseResult, { status: "valid" }>): string {
  switch (result.status) {
    case "invalid-character":
      return `A recovery code never has "${result.character}" in it. Check that character.`;
    case "wrong-length":
      return result.characterCount === 0
        ? "Enter your recovery code."
        : `A recovery code has ${RECOVERY_CODE_CHARACTER_COUNT} letters and numbers. This has ${result.characterCount}.`;
    case "wrong-checksum":
      return "There's a typo in that code. Check each group and try again.";
  }
}

export function RecoveryCodeForm({ submitLabel, onSubmit }: RecoveryCodeFormProps): ReactNode {
  const { cipher } = useServices();
  const [text, setText] = useState("");
  const mutation = useMutation({
    async mutationFn() {
      const result = parseRecoveryCode(text);
      if (result.status !== "valid") return describeParseError(result);
      return onSubmit(await deriveRootSecret(cipher, result.secretBytes));
    },
  });

  function submitCode(): void {
    if (!mutation.isPending) mutation.mutate();
  }

  function changeText(newText: string): void {
    setText(newText);
    if (!mutation.isPending) mutation.reset();
  }

  return (
    <Card>
      <TextField
        label="Recovery code"
        placeholder="Nine groups of four letters and numbers"
        value={text}
        onChangeText={changeText}
        errorMessage={
          mutation.isError ? "That didn't work. Give it another try." : (mutation.data ?? undefined)
        }
        multiline
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submitCode}
      />
      <Button label={submitLabel} isLoading={mutation.isPending} onPress={submitCode} />
    </Card>
  );
}
