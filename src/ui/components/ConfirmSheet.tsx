import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../app/connectivity';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isAvailableOffline?: boolean;
  /** The sheet is busy while this runs, calls `onClose` on success, and shows a rejection. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const isBlocked = useIsOffline() && !props.isAvailableOffline;
  const confirmation = useMutation({ mutationFn: async () => onConfirm() });
  const failureMessage = confirmation.isError ? getErrorMessage(confirmation.error) : undefined;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={isBlocked ? t('common.needsConnection') : failureMessage} />
          <Button
            variant={props.isDestructive ? 'stop' : 'primary'}
            label={confirmLabel}
            isBusy={confirmation.isPending}
            isDisabled={isBlocked || props.isDisabled}
            onPress={() => confirmation.mutate(undefined, { onSuccess: () => onClose() })}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {message ? (
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
