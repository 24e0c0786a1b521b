import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../../components/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { NumberField } from '../../../components/NumberField';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

interface SequenceStepRowProps {
  name: string;
  index: number;
  stepCount: number;
  duration: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function SequenceStepRow(props: SequenceStepRowProps): ReactNode {
  const { name, index, stepCount, duration, onMove, onRemove } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.step}>
      <Text variant="bodyStrong">{t('routines.sequence.step', { number: index + 1, name })}</Text>
      <View style={styles.controls}>
        <View style={styles.duration}>
          <NumberField
            isLabelHidden
            isWholeNumber
            label={t('routines.sequence.duration', { name })}
            suffix={t('time.minuteUnit')}
            value={duration.value}
            onChangeText={duration.onChangeText}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('routines.sequence.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('routines.sequence.moveDown', { name })}
          isDisabled={index === stepCount - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          color="critical"
          label={t('routines.sequence.remove', { name })}
          onPress={onRemove}
        />
      </View>
      <ErrorText message={duration.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 6, paddingVertical: spacing.md, paddingHorizontal: 2 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  duration: { flex: 1, marginRight: spacing.sm },
});
