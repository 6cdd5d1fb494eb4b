import { router } from "expo-router";
import type { ReactNode } from "react";

import { type MenuItem, MenuSheet } from "@/components/MenuSheet";
import { useServices } from "@/services/services-context";

const JOURNAL_ITEMS: MenuItem[] = [
  {
    title: "Log a date",
    subtitle: "While it's still fresh",
    icon: "heart-outline",
    onPress: () => router.push("/dates/new?status=done"),
  },
  {
    title: "Plan a date",
    subtitle: "Something to look forward to",
    icon: "calendar-outline",
    onPress: () => router.push("/dates/new?status=planned"),
  },
  {
    title: "Add a reminder",
    subtitle: "For the moments that matter",
    icon: "notifications-outline",
    onPress: () => router.push("/reminders/new"),
  },
];

const RESCUE_CALL_ITEM: MenuItem = {
  title: "Rescue Call",
  subtitle: "A polite way out",
  icon: "call-outline",
  onPress: () => router.push("/rescue-call"),
};

export function QuickActionsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { device } = useServices();
  return (
    <MenuSheet
      title="What's next?"
      items={device.isTablet ? JOURNAL_ITEMS : [...JOURNAL_ITEMS, RESCUE_CALL_ITEM]}
      onClose={onClose}
    />
  );
}
