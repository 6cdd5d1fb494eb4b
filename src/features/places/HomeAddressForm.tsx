import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { QueryFallback } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { useSingleSubmit } from "@/components/use-single-submit";
import type { Transaction } from "@/db/database";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { useSettingQuery } from "@/db/hooks/use-setting";
import { writeSetting } from "@/db/settings";
import {
  type AddressValue,
  addressValueSchema,
  getCoordinates,
  HOME_ADDRESS_SETTING,
} from "@/domain/address";
import { useAccountQuery } from "@/sync/hooks/use-account-query";

import { AddressField } from "./AddressField";

interface HomeAddressFormProps {
  header: ReactNode;
  /** Focuses the field when the stored address has no coordinates. */
  canAutoFocus?: boolean;
  getSubmitLabel(state: { isEmpty: boolean; hasStoredAddress: boolean }): string;
  /** Runs in the transaction that saves the address. */
  onSubmit?(transaction: Transaction): Promise<void>;
  onSaved?(): void;
  /** Shown above the field. */
  children?: ReactNode;
}

const formSchema = z.object({ home: addressValueSchema });

const GUEST_PRIVACY_MESSAGE =
  "Your address stays in your journal, and distances are estimated on this device.";
const ACCOUNT_PRIVACY_MESSAGE =
  "Your address is backed up encrypted. Searches and routes go through Fondly's server, which keeps none of them.";

export function HomeAddressForm(props: HomeAddressFormProps): ReactNode {
  const query = useSettingQuery(HOME_ADDRESS_SETTING);
  return query.data ? (
    <HomeAddressEditor {...props} storedHome={query.data} />
  ) : (
    <ScreenContainer header={props.header}>
      <QueryFallback query={query} />
    </ScreenContainer>
  );
}

function HomeAddressEditor({
  storedHome,
  header,
  canAutoFocus = false,
  getSubmitLabel,
  onSubmit,
  onSaved,
  children,
}: HomeAddressFormProps & { storedHome: AddressValue }): ReactNode {
  const { data: account } = useAccountQuery();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { home: storedHome },
  });
  const { field } = useController({ control, name: "home" });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const mutation = useDatabaseMutation(async (transaction, { home }: z.infer<typeof formSchema>) => {
    // Writing an unedited address would overwrite a newer one from another device.
    if (formState.isDirty) await writeSetting(transaction, HOME_ADDRESS_SETTING, home);
    await onSubmit?.(transaction);
  });
  const saveHome = useSingleSubmit(mutation, () => {
    allowLeaving();
    onSaved?.();
  });
  const submitLabel = getSubmitLabel({
    isEmpty: field.value.address.trim() === "",
    hasStoredAddress: storedHome.address !== "",
  });

  return (
    <ScreenContainer
      header={header}
      footer={<Button label={submitLabel} isLoading={mutation.isPending} onPress={handleSubmit(saveHome)} />}
    >
      <Card>
        {children}
        <AddressField
          label="Your address"
          autoFocus={canAutoFocus && !getCoordinates(storedHome)}
          value={field.value}
          onChange={field.onChange}
          errorMessage={formState.errors.home?.address?.message}
        />
      </Card>
      {account && (
        <Notice
          icon="lock-closed-outline"
          message={account.isSignedIn ? ACCOUNT_PRIVACY_MESSAGE : GUEST_PRIVACY_MESSAGE}
        />
      )}
    </ScreenContainer>
  );
}
