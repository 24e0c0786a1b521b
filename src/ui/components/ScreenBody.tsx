import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';

export interface ScreenBodyProps extends PropsWithChildren {
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` bring their own list; they then get no padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The content and footer of a screen. A tab uses it directly, as the tab bar is its header. */
export function ScreenBody(props: ScreenBodyProps): ReactNode {
  const { footer, isScrollable = true, onRefresh, children } = props;
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.body}>
      {isScrollable ? (
        <FormScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, !footer && { paddingBottom: paddingBottom - spacing.md }]}>
          {children}
        </View>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  body: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: 10,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
}));
