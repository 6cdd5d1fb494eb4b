import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useServices } from "@/services/services-context";

import { RescueCallButton } from "./RescueCallButton";

export function NoPlansCard(): ReactNode {
  const { device } = useServices();
  return (
    <EmptyState
      icon="calendar-outline"
      title="Nothing planned yet"
      message="Your next date shows up here, with what you wrote last time."
    >
      <Button icon="add" label="Plan a date" onPress={() => router.push("/dates/new?status=planned")} />
      {!device.isTablet && <RescueCallButton />}
    </EmptyState>
  );
}
