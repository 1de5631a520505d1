import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** While `when` is true, leaving the screen needs a confirmation. */
export function DiscardChangesDialog({ when }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(when, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <DiscardDialog
      visible={blockedAction !== null}
      onDiscard={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
