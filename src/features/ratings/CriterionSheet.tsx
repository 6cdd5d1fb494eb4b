import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { FormSheet } from "@/components/FormSheet";
import { FormTextField } from "@/components/FormTextField";
import { Portal } from "@/components/Portal";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useSingleSubmit } from "@/components/use-single-submit";
import { createCriterion, updateCriterion } from "@/db/criteria";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { getChangedFields } from "@/domain/changed-fields";
import {
  createCriterionFormSchema,
  type Criterion,
  type CriterionFormValues,
  DEFAULT_CRITERION_WEIGHT,
} from "@/domain/rating";

import { formatWeight, WEIGHT_OPTIONS } from "./criterion-weights";
import { useUndoableDeletion } from "./use-undoable-deletion";

interface CriterionSheetProps {
  /** Omit to add a criterion. */
  criterion?: Criterion;
  allCriteria: Criterion[];
  onClose(): void;
}

export function CriterionSheet(props: CriterionSheetProps): ReactNode {
  return (
    <Portal>
      <CriterionForm {...props} />
    </Portal>
  );
}

function CriterionForm({ criterion, allCriteria, onClose }: CriterionSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm<CriterionFormValues, unknown, CriterionFormValues>({
    resolver: zodResolver(createCriterionFormSchema(allCriteria.filter(({ id }) => id !== criterion?.id))),
    defaultValues: { name: criterion?.name ?? "", weight: criterion?.weight ?? DEFAULT_CRITERION_WEIGHT },
  });
  const mutation = useDatabaseMutation<CriterionFormValues, unknown>((transaction, values) =>
    criterion
      ? updateCriterion(transaction, criterion.id, getChangedFields(criterion, values))
      : createCriterion(transaction, values),
  );
  const saveCriterion = handleSubmit(useSingleSubmit(mutation, onClose));
  const deleteCriterion = useUndoableDeletion("criteria", "Criterion deleted", onClose);

  return (
    <FormSheet
      title={criterion ? "Edit criterion" : "Add a criterion"}
      hasChanges={formState.isDirty}
      saveLabel="Save criterion"
      onSave={saveCriterion}
      deletion={criterion && { label: "Delete criterion", onPress: () => deleteCriterion(criterion.id) }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Ambition, looks, conversation…"
        autoFocus={!criterion}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="weight"
        render={({ field }) => (
          <View style={{ gap: 6 }}>
            <AppText variant="caption" weight="medium">
              {formatWeight(field.value)}
            </AppText>
            <SegmentedControl
              label="Weight"
              options={WEIGHT_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </View>
        )}
      />
    </FormSheet>
  );
}
