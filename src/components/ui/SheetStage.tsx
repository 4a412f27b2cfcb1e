import { PortalProvider } from '@gorhom/portal';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lets a sheet tell the screens beneath it that they are covered. */
export const CountSheets = createContext<(update: (openSheets: number) => number) => void>(() => {});
export const AnySheetOpen = createContext(false);

/** Out of reach for screen readers, and in a browser for the keyboard too. */
function outOfReach(when: boolean): ViewProps & { inert: boolean } {
  return { 'aria-hidden': when, inert: when };
}

/** Screens, with their sheets drawn above them. Hidden ones keep their state, so app lock loses nothing typed. */
export function SheetStage({
  hidden = false,
  children,
}: {
  hidden?: boolean;
  children: ReactNode;
}): ReactNode {
  const [openSheets, setOpenSheets] = useState(0);
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
      {...outOfReach(hidden)}
    >
      <CountSheets value={setOpenSheets}>
        <PortalProvider>
          <View collapsable={false} style={styles.screens} {...outOfReach(openSheets > 0)}>
            <AnySheetOpen value={openSheets > 0}>{children}</AnySheetOpen>
          </View>
        </PortalProvider>
      </CountSheets>
    </View>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
