import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';

interface DiscardPrompt {
  /** Render this anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call before navigating away after a save or a deletion. */
  allowLeaving: () => void;
}

/** Asks before the screen is left, by any means, while `isDirty` is true. */
export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    // A covered screen cannot present its prompt.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        isAvailableOffline
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
