import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Banner, ConfirmSheet, Screen } from '@/components/ui';
import { type Autosave, useAutosaveStatus } from '@/hooks/useAutosave';

import { SavedIndicator } from './SavedIndicator';

interface EditorScreenProps {
  title: string;
  autosave: Autosave;
  actions?: ReactNode;
  footer?: ReactNode;
  savedLabel?: string;
  children: ReactNode;
}

/** A `Screen` that shows the state of `autosave`, saves before closing, and asks if that fails. */
export function EditorScreen({
  title,
  autosave,
  actions,
  footer,
  savedLabel = 'Saved',
  children,
}: EditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { flushChanges } = autosave;
  const { errorMessage, hasUnsavedChanges, isSaved } = useAutosaveStatus(autosave);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await flushChanges()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const errorBanner = errorMessage !== null && (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title="Not saved yet"
      message={errorMessage}
      action={{ label: 'Try again', onPress: () => void flushChanges() }}
    />
  );

  // One memoised element, so that a change of the save status does not render the scroll view.
  const content = (
    <>
      {children}
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title="Leave without saving?"
        message={`${errorMessage ?? ''} Your latest changes are only on this screen.`}
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );

  return (
    <Screen
      title={title}
      actions={actions}
      statusIndicator={<SavedIndicator label={savedLabel} isVisible={isSaved} />}
      footer={
        (errorBanner || footer) && (
          <>
            {errorBanner}
            {footer}
          </>
        )
      }
    >
      {content}
    </Screen>
  );
}
