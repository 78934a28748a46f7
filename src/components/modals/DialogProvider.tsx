import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { type Confirmation, ConfirmDialog } from './ConfirmDialog';
import { type Menu, OptionMenu } from './OptionMenu';

interface Dialogs {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Resolves null when the menu is dismissed. */
  chooseOption<Value>(menu: Menu<Value>): Promise<Value | null>;
  /** Shows any content. It cannot use navigation hooks. Resolves null when dismissed. */
  showSheet<Result>(
    render: (close: (result: Result | null) => void) => ReactNode,
  ): Promise<Result | null>;
  /** Closes the open sheet, if there is one, as if the user had dismissed it. */
  dismissSheet(): void;
}

interface OpenSheet {
  /** A sheet that replaces another mounts afresh. */
  key: number;
  content: ReactNode;
  dismiss: () => void;
}

const DialogsContext = createContext<Dialogs | null>(null);

/**
 * Shows one bottom sheet at a time. Sheets are views above the navigator, not React Native modals,
 * because iOS refuses to present a picker or a share sheet while a modal is being dismissed.
 */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const dialogs = useMemo((): Dialogs => {
    let dismissOpenSheet: (() => void) | undefined;
    let sheetCount = 0;

    const showSheet: Dialogs['showSheet'] = render =>
      new Promise(resolve => {
        dismissOpenSheet?.();
        Keyboard.dismiss();
        const close: Parameters<typeof render>[0] = result => {
          setSheet(null);
          resolve(result);
        };
        dismissOpenSheet = () => close(null);
        sheetCount += 1;
        setSheet({ key: sheetCount, content: render(close), dismiss: dismissOpenSheet });
      });

    return {
      showSheet,
      dismissSheet: () => dismissOpenSheet?.(),
      chooseOption: menu => showSheet(close => <OptionMenu {...menu} onAnswer={close} />),
      confirmAction: async confirmation =>
        (await showSheet<boolean>(close => <ConfirmDialog {...confirmation} onAnswer={close} />)) ??
        false,
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet && (
        <BottomSheet key={sheet.key} onDismiss={sheet.dismiss}>
          {sheet.content}
        </BottomSheet>
      )}
    </DialogsContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (dialogs === null) {
    throw new Error('useDialogs was called outside DialogProvider');
  }
  return dialogs;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
