import { Tabs } from "expo-router/js-tabs";
import { type ReactNode, useState } from "react";

import { type Tab, TabBar } from "@/components/TabBar";
import { useReminderTaps } from "@/features/reminders/use-reminder-taps";

import { QuickActionsSheet } from "./QuickActionsSheet";

const TABS: Tab[] = [
  { routeName: "index", label: "Profiles", icon: "people-outline" },
  { routeName: "calendar", label: "Calendar", icon: "calendar-outline" },
  { routeName: "up-next", label: "Up next", icon: "time-outline" },
  { routeName: "dex", label: "The Dex", icon: "ribbon-outline" },
];

export function TabsLayout(): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useReminderTaps();

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={TABS}
            selectedRouteName={state.routeNames[state.index]}
            onSelectTab={(routeName) => navigation.navigate(routeName)}
            onPressCenter={() => setIsMenuOpen(true)}
          />
        )}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      {isMenuOpen && <QuickActionsSheet onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
