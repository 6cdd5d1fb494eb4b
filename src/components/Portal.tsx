// Overlays are drawn inside the app's own view tree. A native Modal would sit above the privacy overlay, the app
// lock and a Rescue Call, and show the journal through all three.
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { ColorSchemeContext } from "@/theme/theme-context";

type Overlays = ReadonlyMap<string, ReactNode>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/** Draws its descendants' portals above `children`. Screen readers reach only the topmost layer. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  return (
    <SetOverlaysContext value={setOverlays}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, overlay], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {overlay}
        </View>
      ))}
    </SetOverlaysContext>
  );
}

/**
 * Draws `children` in the nearest `PortalHost`. They get new props one commit late, so a text input's state belongs
 * in a component inside the portal. Of the contexts in between, only the colour scheme is passed on.
 */
export function Portal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const scheme = use(ColorSchemeContext);
  const setOverlays = use(SetOverlaysContext);
  if (!setOverlays) throw new Error("Portal was rendered outside PortalHost");

  useLayoutEffect(() => {
    const overlay = <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
    setOverlays((overlays) => new Map(overlays).set(id, overlay));
  }, [children, id, scheme, setOverlays]);

  useLayoutEffect(
    () => () => setOverlays((overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id))),
    [id, setOverlays],
  );

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
