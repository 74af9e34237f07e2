import { PortalHost, PortalProvider } from "@gorhom/portal";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { View } from "react-native";

type OverlayStack = {
  /** The IDs of the open overlays, from the lowest to the topmost. */
  openIds: string[];
  setOpenIds: (update: (openIds: string[]) => string[]) => void;
};

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Renders overlays above its children, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ openIds, setOpenIds }}>
      <PortalProvider shouldAddRootHost={false}>
        {/* A collapsable view would be flattened and unflattened, which reattaches the navigator. */}
        <View aria-hidden={openIds.length > 0} collapsable={false} className="flex-1">
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </OverlayStackContext>
  );
}

/** Keeps id on the stack of open overlays while mounted, and returns whether another covers it. */
export function useOverlayStack(id: string): { isCovered: boolean } {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error("useOverlayStack was called outside OverlayHost");
  const { openIds, setOpenIds } = stack;

  useEffect(() => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOpenIds]);

  return { isCovered: openIds.slice(0, -1).includes(id) };
}
