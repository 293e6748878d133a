import { createContext, use, useEffect, useState, type Dispatch, type PropsWithChildren, type SetStateAction } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const OpenDialogsContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/**
 * Where dialogs are drawn. It hides what lies under them from screen readers.
 * Dialogs are not native modals, because iOS drops one that opens while a sheet is closing.
 */
export function DialogHost({ children }: PropsWithChildren) {
  const [openDialogs, setOpenDialogs] = useState(0);

  return (
    <OpenDialogsContext value={setOpenDialogs}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={openDialogs > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </Portal.Host>
    </OpenDialogsContext>
  );
}

export function DialogPortal({ children }: PropsWithChildren) {
  const setOpenDialogs = use(OpenDialogsContext);

  useEffect(() => {
    setOpenDialogs((count) => count + 1);
    return () => setOpenDialogs((count) => count - 1);
  }, [setOpenDialogs]);

  return <Portal>{children}</Portal>;
}
