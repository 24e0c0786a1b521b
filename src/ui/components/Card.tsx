import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
