import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRootNavigation } from '../../navigation/routes';

/** Asks before a typed price is lost, by leaving the screen or by an action given to `confirmDiscard`. */
export function useDiscardConfirmation(hasTypedPrice: boolean) {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const [request, setRequest] = useState<{ discardPrice: () => void }>();

  const confirmDiscard = useCallback(
    (discardPrice: () => void) =>
      hasTypedPrice ? setRequest({ discardPrice }) : discardPrice(),
    [hasTypedPrice],
  );

  // Under Result the price is already saved, so only the focused screen blocks its removal.
  usePreventRemove(hasTypedPrice && isFocused, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  const dialogProps = {
    isOpen: request !== undefined,
    onCancel: () => setRequest(undefined),
    onConfirm: () => {
      setRequest(undefined);
      request?.discardPrice();
    },
  };

  return { confirmDiscard, dialogProps };
}
