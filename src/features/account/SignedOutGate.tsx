import { Redirect } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { navigateBack } from "@/components/navigate-back";
import { QueryFallback } from "@/components/QueryContent";
import { readAccount } from "@/db/account";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { readSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { useServices } from "@/services/services-context";

import { PASSKEY_ERROR_DESCRIPTIONS } from "./error-descriptions";

interface SignedOutGateProps {
  /** Wraps the gate's own cards. */
  Container: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/**
 * Shows a passkey flow while the device is signed out, then the screen that follows it. The stored state decides,
 * so onboarding also resumes after a restart.
 */
export function SignedOutGate({ Container, children }: SignedOutGateProps): ReactNode {
  const { passkeys } = useServices();
  const query = useDatabaseQuery(["signed-out-gate"], async (reader) => ({
    isSignedIn: (await readAccount(reader)).isSignedIn,
    isOnboarded: await readSetting(reader, IS_ONBOARDED_SETTING),
  }));
  const state = query.data;

  if (state?.isSignedIn) {
    return <Redirect href={state.isOnboarded ? "/account/first-sync" : "/onboarding/home-address"} />;
  }
  if (state && passkeys.isSupported()) return children;

  return (
    <Container>
      {state ? (
        <EmptyState icon="key-outline" {...PASSKEY_ERROR_DESCRIPTIONS["not-supported"]}>
          <Button variant="secondary" label="Go back" onPress={navigateBack} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Container>
  );
}
