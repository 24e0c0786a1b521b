import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DashboardZone, Device } from '../../../app/dashboard';
import { useMetrics } from '../../../app/metrics';
import { LIMIT_TYPES, useThresholdActions, type Threshold } from '../../../app/thresholds';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { ChoiceRow, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useForm } from '../../hooks/useForm';
import { severityIcons } from '../../screens/alerts/alertPresentation';
import { EditorFooter } from '../EditorFooter';
import { LimitFields } from './LimitFields';
import { TargetPicker } from './TargetPicker';
import {
  canHaveTargets,
  createThresholdSchema,
  getTargetIds,
  toThresholdRequest,
  type ThresholdDraft,
} from './thresholdDraft';

const SEVERITIES = ['warning', 'critical'] as const;

interface ThresholdFormProps {
  device: Device;
  zone: DashboardZone;
  initialDraft: ThresholdDraft;
  saved: Threshold | undefined;
}

export function ThresholdForm(props: ThresholdFormProps): ReactNode {
  const { device, zone, initialDraft, saved } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const metrics = useMetrics();
  const { saveThreshold, deleteThreshold } = useThresholdActions(device.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const outputs = zone.devices.filter(({ hasOutput }) => hasOutput);
  const context = { deviceId: device.id, outputs, metrics, saved };
  const form = useForm({
    initialValues: initialDraft,
    validationSchema: createThresholdSchema(metrics),
    onSubmit: (draft): Promise<void> =>
      saveThreshold(toThresholdRequest(draft, context), saved?.id).then(closeEditor),
  });
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.dirty);
  const draft = form.values;
  const targetLimitTypes = LIMIT_TYPES.filter((limitType) => canHaveTargets(draft, limitType));

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(saved ? 'thresholds.editTitle' : 'thresholds.newTitle')}
      subtitle={device.name}
      footer={<EditorFooter form={form} />}
    >
      <LimitFields device={device} form={form} />
      <SectionLabel>{t('thresholds.severity')}</SectionLabel>
      <ListCard role="radiogroup" aria-label={t('thresholds.severity')}>
        {SEVERITIES.map((severity) => (
          <ChoiceRow
            key={severity}
            icon={severityIcons[severity]}
            iconColor={severity}
            title={t(`thresholds.severities.${severity}`)}
            subtitle={t(`thresholds.severityHint.${severity}`)}
            isSelected={draft.severity === severity}
            onPress={() => void form.setFieldValue('severity', severity)}
          />
        ))}
      </ListCard>
      {outputs.length > 0
        ? targetLimitTypes.map((limitType) => (
            <TargetPicker
              key={limitType}
              limit={{ deviceId: device.id, metric: draft.metric, limitType }}
              outputs={outputs}
              targetIds={getTargetIds(draft, limitType, context)}
              onChange={(ids) => void form.setFieldValue(`failSafeTargets.${limitType}`, ids)}
            />
          ))
        : draft.severity === 'critical' && (
            <Notice message={t('thresholds.noOutputs', { zoneName: zone.name })} />
          )}
      <ErrorText message={form.getError('failSafeTargets')} />
      {saved && (
        <ListCard>
          <ListRow
            icon="trash-can-outline"
            tone="destructive"
            title={t('thresholds.delete')}
            onPress={() => setIsDeleting(true)}
          />
        </ListCard>
      )}
      {saved && isDeleting && (
        <ConfirmSheet
          title={t('thresholds.deleteTitle')}
          message={t('thresholds.deleteMessage')}
          confirmLabel={t('thresholds.confirmDelete')}
          isDestructive
          onConfirm={() => deleteThreshold(saved.id).then(closeEditor)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
