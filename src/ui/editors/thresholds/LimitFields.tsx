import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../app/dashboard';
import { useMetrics } from '../../../app/metrics';
import { LIMIT_TYPES } from '../../../app/thresholds';
import type { Metric } from '../../../protocol/types';
import { ListCard } from '../../components/Card';
import { getMetricIcon } from '../../components/deviceIcons';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { NumberField } from '../../components/NumberField';
import { PickerSheet } from '../../components/PickerSheet';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { Form } from '../../hooks/useForm';
import { spacing } from '../../theme/tokens';
import { createEmptyDraft, type ThresholdDraft } from './thresholdDraft';

interface LimitFieldsProps {
  device: Device;
  form: Form<ThresholdDraft>;
}

/** The metric and its two limits. */
export function LimitFields({ device, form }: LimitFieldsProps): ReactNode {
  const { t } = useTranslation();
  const metrics = useMetrics();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { metric, severity } = form.values;

  function describeMetric(value: Metric): { title: string; subtitle?: string; icon: IconName } {
    const reading = device.latestReadings.find((item) => item.metric === value && !item.isStale);
    return {
      title: metrics.getLabel(value),
      subtitle:
        reading &&
        t('thresholds.currentValue', { value: metrics.formatReading(value, reading.value) }),
      icon: getMetricIcon(value),
    };
  }

  // Limits and targets chosen for one metric mean nothing for another.
  function selectMetric(value: Metric): void {
    if (value !== metric) void form.setValues({ ...createEmptyDraft(value), severity });
  }

  return (
    <>
      <SectionLabel>{t('thresholds.metric')}</SectionLabel>
      <ListCard>
        <ListRow
          {...describeMetric(metric)}
          hasIconTile
          iconColor="info"
          error={form.getError('metric')}
          onPress={device.metrics.length > 1 ? () => setIsPickerOpen(true) : undefined}
        />
      </ListCard>
      <SectionLabel>{t('thresholds.limits')}</SectionLabel>
      <View style={styles.fields}>
        {LIMIT_TYPES.map((limitType) => (
          <View key={limitType} style={styles.field}>
            <NumberField
              label={t(`thresholds.field.${limitType}`)}
              placeholder={t('thresholds.noLimit')}
              suffix={metrics.getUnit(metric)}
              {...form.bindField(limitType)}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('thresholds.limitsHint')}
      </Text>
      {isPickerOpen && (
        <PickerSheet
          title={t('thresholds.metric')}
          options={device.metrics.map((value) => ({ value, ...describeMetric(value) }))}
          value={metric}
          onSelect={selectMetric}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
  field: { flex: 1 },
  hint: { marginTop: -spacing.xs },
});
