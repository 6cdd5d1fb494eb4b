import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "@/components/MissingRecordScreen";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { findRecord } from "@/db/records";
import { createNewDateValues, datePrefillSchema } from "@/domain/date-form";
import { useServices } from "@/services/services-context";

import { DateForm } from "./DateForm";

export function NewDateScreen(): ReactNode {
  const { clock } = useServices();
  const prefill = datePrefillSchema.parse(useLocalSearchParams());
  const { profileId } = prefill;
  const personQuery = useDatabaseQuery(["datePerson", profileId], async (reader) => {
    const profile = profileId ? await findRecord(reader, "profiles", profileId) : null;
    return profile && { id: profile.id, name: profile.name };
  });

  if (profileId && personQuery.data === undefined)
    return <MissingRecordScreen recordType="date" query={personQuery} />;
  return (
    <DateForm
      storedDate={null}
      defaultValues={createNewDateValues(prefill, personQuery.data ?? null, clock.now())}
      requestedStatus={prefill.status}
    />
  );
}
