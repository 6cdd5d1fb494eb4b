import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";

import { ListRow } from "@/components/ListRow";
import { showToast } from "@/components/ToastHost";
import { useKeyRing } from "@/crypto/use-key-ring";
import { useOwnerCheck } from "@/features/vault/use-owner-check";
import { useServices } from "@/services/services-context";
import { subscribeToVisibility } from "@/services/system-dialog";

import { RecoveryCodeSheet } from "../RecoveryCodeSheet";

export function RecoveryCodeRow(): ReactNode {
  const { appStatus } = useServices();
  const keyRing = useKeyRing();
  const confirmOwner = useOwnerCheck();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);

  const disclosure = useMutation({
    async mutationFn() {
      const secret = await keyRing.readRootSecret();
      if (!secret)
        return showToast({ message: "This device no longer has your code. Sign in to get it back." });
      if (await confirmOwner("Show your recovery code")) setRecoveryCode(secret.recoveryCode);
    },
    meta: { errorMessage: "Your recovery code couldn't be read. Try again." },
  });

  useEffect(
    () =>
      subscribeToVisibility(appStatus, (visibility) => {
        if (visibility === "background") setRecoveryCode(null);
      }),
    [appStatus],
  );

  return (
    <>
      <ListRow
        icon="document-lock-outline"
        title="Recovery code"
        subtitle="Your way back in without a passkey"
        onPress={() => disclosure.mutate()}
      />
      {recoveryCode !== null && (
        <RecoveryCodeSheet recoveryCode={recoveryCode} onClose={() => setRecoveryCode(null)} />
      )}
    </>
  );
}
