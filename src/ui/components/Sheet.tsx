import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';
import { useIsSheetPresented } from './SheetPresenter';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Shows a back arrow, for a sheet that swaps its content instead of opening a second sheet. */
  onBack?: () => void;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** Makes the sheet ask before it closes. */
  isDirty?: boolean;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, onClose, onBack, footer, isDirty, isFullHeight, children } = props;
  const { t } = useTranslation();
  const [isDiscardPending, setIsDiscardPending] = useState(false);
  const requestClose = isDirty ? () => setIsDiscardPending(true) : onClose;

  if (!useIsSheetPresented()) return null;

  return (
    <SheetFrame
      label={title}
      isFullHeight={isFullHeight}
      onDismiss={requestClose}
      onAndroidBack={onBack ?? requestClose}
    >
      <View style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={requestClose}
        />
      </View>
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      {isDiscardPending ? (
        <View style={styles.footer}>
          <Text role="alert" variant="bodyStrong" align="center">
            {t('common.discardTitle')}
          </Text>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.keepEditing')}
              onPress={() => setIsDiscardPending(false)}
            />
            <Button variant="stop" label={t('common.discard')} onPress={onClose} />
          </ButtonRow>
        </View>
      ) : (
        footer && <View style={styles.footer}>{footer}</View>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  titles: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
