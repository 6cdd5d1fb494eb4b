import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { MissingRecordScreen } from "@/components/MissingRecordScreen";
import { readDateDetails } from "@/db/date-entries";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { StoredDateDetails } from "@/domain/date-entry";
import { datePrefillSchema } from "@/domain/date-form";

import { DateForm } from "./DateForm";

/** The optional `status` parameter preselects a status, as "Rate it" does. */
export function EditDateScreen(): ReactNode {
  const { id, ...parameters } = useLocalSearchParams<{ id: string; status?: string }>();
  const { status } = datePrefillSchema.parse(parameters);
  const query = useDatabaseQuery(["dateDetails", id], (reader) => readDateDetails(reader, id));

  // The form keeps the date as first read, so that a sync can neither reset nor close it.
  const [initialDate, setInitialDate] = useState<StoredDateDetails | null>(null);
  if (!initialDate && query.data) setInitialDate(query.data);

  return initialDate ? (
    <DateForm
      storedDate={initialDate}
      defaultValues={{ ...initialDate, status: status ?? initialDate.status }}
    />
  ) : (
    <MissingRecordScreen recordType="date" query={query} />
  );
}
