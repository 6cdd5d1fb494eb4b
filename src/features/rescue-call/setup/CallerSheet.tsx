import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FormSheet } from "@/components/FormSheet";
import { FormTextField } from "@/components/FormTextField";
import { IconButton } from "@/components/IconButton";
import { Portal } from "@/components/Portal";
import { Avatar } from "@/components/Portrait";
import { useSingleSubmit } from "@/components/use-single-submit";
import { updateCallChoices } from "@/db/call-choices";
import { useDatabase } from "@/db/hooks/database-context";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { type Caller, callerSchema } from "@/domain/call-choices";
import { useServices } from "@/services/services-context";
import { SPACING } from "@/theme/layout";

import { deleteUnusedCallFiles, importCallerPhoto } from "./call-files";
import type { ChoiceSheetProps } from "./choice-sheet-props";

export function CallerSheet(props: ChoiceSheetProps): ReactNode {
  return (
    <Portal>
      <CallerForm {...props} />
    </Portal>
  );
}

function CallerForm({ choices, onClose }: ChoiceSheetProps): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const { control, handleSubmit, formState, setValue } = useForm<Caller, unknown, Caller>({
    resolver: zodResolver(callerSchema),
    defaultValues: callerSchema.parse(choices),
  });
  const [name, photoPath] = useWatch({ control, name: ["callerName", "callerPhotoPath"] });
  const setPhotoPath = (path: string | null): void =>
    setValue("callerPhotoPath", path, { shouldDirty: true });

  const photoImport = useMutation({
    mutationFn: () => importCallerPhoto(services),
    onSuccess(path) {
      if (path !== null) setPhotoPath(path);
    },
    meta: { errorMessage: "That photo didn't open. Try another one." },
  });
  const fileCleanup = useMutation({ mutationFn: () => deleteUnusedCallFiles(database, services.fileStore) });

  function closeSheet(): void {
    fileCleanup.mutate();
    onClose();
  }

  const saveCaller = handleSubmit(useSingleSubmit(useDatabaseMutation(updateCallChoices), closeSheet));

  return (
    <FormSheet
      title="Who's calling?"
      hasChanges={formState.isDirty}
      saveLabel="Save caller"
      onSave={saveCaller}
      onClose={closeSheet}
    >
      <View style={styles.photoRow}>
        <Avatar size={64} person={{ id: "", name, coverPath: photoPath }} />
        <Button
          variant="secondary"
          label={photoPath === null ? "Add a photo" : "Change photo"}
          isLoading={photoImport.isPending}
          onPress={() => photoImport.mutate()}
          style={styles.photoButton}
        />
        {photoPath !== null && (
          <IconButton
            variant="filled"
            icon="trash-outline"
            label="Remove photo"
            onPress={() => setPhotoPath(null)}
          />
        )}
      </View>
      <FormTextField
        control={control}
        name="callerName"
        label="Caller name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => saveCaller()}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  photoButton: { flex: 1 },
});
