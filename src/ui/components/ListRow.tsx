import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/services';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { ICON_TILE_SIZE, IconTile } from './IconTile';
import { SwitchTrack } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

const toneColors = { action: 'info', destructive: 'critical' } as const;

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  hasIconTile?: boolean;
  /** Lines a plain icon and the title up with neighbouring rows that have an icon tile. */
  isAlignedWithTiles?: boolean;
  value?: string;
  error?: string;
  tone?: keyof typeof toneColors;
  isDisabled?: boolean;
}

function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, icon, hasIconTile, value, error, tone, isDisabled } = props;
  const titleColor = isDisabled ? 'textSecondary' : tone && toneColors[tone];
  const iconColor = props.iconColor ?? titleColor;
  return (
    <>
      {icon && hasIconTile && <IconTile name={icon} color={iconColor} />}
      {icon && !hasIconTile && (
        <View style={props.isAlignedWithTiles && styles.tileColumn}>
          <Icon name={icon} color={iconColor ?? 'textSecondary'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        <ErrorText message={error} />
      </View>
      {value ? (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless it has a `tone` or `trailing`. */
  onPress?: () => void;
  /** Rendered beside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactNode {
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable disabled={content.isDisabled} onPress={onPress} style={styles.row}>
          <RowContent {...content} />
          {!content.tone && !trailing && <Icon name="chevron-right" color="textSecondary" />}
        </Touchable>
      ) : (
        <View style={styles.row}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isBusy?: boolean;
  /** Replaces the texts for screen readers, where several rows share one title. */
  accessibleLabel?: string;
}

export function SwitchRow(props: SwitchRowProps): ReactNode {
  const { isOn, onChange, isBusy, accessibleLabel, ...content } = props;
  const { haptics } = useServices();
  return (
    <Touchable
      role="switch"
      aria-label={accessibleLabel}
      aria-checked={isOn}
      disabled={content.isDisabled || isBusy}
      onPress={() => {
        haptics.playToggle();
        onChange(!isOn);
      }}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchTrack isOn={isOn} isBusy={isBusy} isDisabled={content.isDisabled} />
    </Touchable>
  );
}

const choiceIcons = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof choiceIcons;
}

export function ChoiceRow(props: ChoiceRowProps): ReactNode {
  const { isSelected, onPress, role = 'radio', ...content } = props;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={content.isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={choiceIcons[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
  },
  tileColumn: { width: ICON_TILE_SIZE, alignItems: 'center' },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
