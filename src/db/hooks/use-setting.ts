import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { SettingDefinition } from "@/domain/setting";

import { readSetting, writeSetting } from "../settings";
import { useDatabaseMutation } from "./use-database-mutation";
import { useDatabaseQuery } from "./use-database-query";

export function useSettingQuery<Value>(setting: SettingDefinition<Value>): UseQueryResult<Value> {
  return useDatabaseQuery(["setting", setting.scope, setting.key], (reader) => readSetting(reader, setting));
}

export function useSettingMutation<Value>(
  setting: SettingDefinition<Value>,
): UseMutationResult<void, Error, Value> {
  return useDatabaseMutation((transaction, value: Value) => writeSetting(transaction, setting, value));
}
