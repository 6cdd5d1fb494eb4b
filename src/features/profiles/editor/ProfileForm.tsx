import { zodResolver } from "@hookform/resolvers/zod";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormTextField";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { useSingleSubmit } from "@/components/use-single-submit";
import type { Profile } from "@/domain/profile";
import {
  createProfileFormSchema,
  createProfileFormValues,
  type ProfileDetails,
  type ProfileFormValues,
} from "@/domain/profile-form";
import { AddressField } from "@/features/places/AddressField";
import { useToday } from "@/services/use-today";

import { BirthdayFields } from "./BirthdayFields";
import { DuplicateNotice } from "./DuplicateNotice";

interface ProfileFormProps<Result> {
  /** Null for a new profile. */
  storedProfile: Profile | null;
  prefilledValues?: Partial<ProfileFormValues>;
  /** "name", "address" or "notes". */
  focusedField?: string;
  mutation: UseMutationResult<Result, Error, ProfileDetails>;
  onSaved(result: Result): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ProfileForm<Result>({
  storedProfile,
  prefilledValues,
  focusedField,
  mutation,
  onSaved,
  children,
}: ProfileFormProps<Result>): ReactNode {
  const today = useToday();
  const { control, handleSubmit, setFocus, formState } = useForm<ProfileFormValues, unknown, ProfileDetails>({
    resolver: zodResolver(createProfileFormSchema(today, storedProfile)),
    defaultValues: { ...createProfileFormValues(storedProfile, today), ...prefilledValues },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const saveProfile = useSingleSubmit(mutation, (result) => {
    allowLeaving();
    onSaved(result);
  });
  const addressErrorMessage = formState.errors.location?.address?.message;

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          navigation="close"
          overline={storedProfile?.name ?? "Someone new"}
          title={storedProfile ? "Edit profile" : "New profile"}
        />
      }
      footer={
        <Button label="Save profile" isLoading={mutation.isPending} onPress={handleSubmit(saveProfile)} />
      }
    >
      {children}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={focusedField === "name"}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("whereWeMet")}
        />
        <FormTextField
          control={control}
          name="whereWeMet"
          label="Where we met"
          placeholder="An app, a party, the dog park…"
          returnKeyType="done"
        />
      </Card>
      <BirthdayFields control={control} />
      <Card title="Contact">
        <FormTextField
          control={control}
          name="instagram"
          label="Instagram"
          icon="logo-instagram"
          placeholder="@handle or profile link"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("phone")}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          icon="call-outline"
          keyboardType="phone-pad"
        />
        <DuplicateNotice
          control={control}
          ownId={storedProfile?.id ?? null}
          isEnabled={mutation.isIdle || mutation.isError}
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          icon="mail-outline"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="location"
          render={({ field }) => (
            <AddressField
              label="Address"
              autoFocus={focusedField === "address"}
              value={field.value}
              onChange={field.onChange}
              errorMessage={addressErrorMessage}
            />
          )}
        />
      </Card>
      <Card title="Notes">
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          isLabelHidden
          multiline
          autoFocus={focusedField === "notes"}
          placeholder="What they love, what to ask about next time…"
        />
      </Card>
    </ScreenContainer>
  );
}
