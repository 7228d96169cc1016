import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '../../i18n';
import { confirmAction } from './confirm-action';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before the user leaves unsaved input. After a save, call `allowLeave`, then navigate. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
