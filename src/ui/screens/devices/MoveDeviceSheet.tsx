import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetrics } from '../../../app/metrics';
import type { FailSafeLink } from '../../../app/thresholds';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';

interface MoveDeviceSheetProps {
  links: FailSafeLink[];
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function MoveDeviceSheet({ links, ...sheetProps }: MoveDeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const metrics = useMetrics();
  return (
    <ConfirmSheet
      title={t('devices.edit.moveTitle')}
      message={t('devices.edit.moveMessage')}
      confirmLabel={t('devices.edit.move')}
      isDestructive
      {...sheetProps}
    >
      <ListCard>
        {links.map((link) => (
          <ListRow
            key={`${link.thresholdId}:${link.limitType}:${link.targetDeviceId}`}
            icon="link-variant-off"
            title={t('devices.edit.link', { name: link.targetDeviceName })}
            subtitle={t('devices.edit.linkCause', {
              name: link.sourceDeviceName,
              limit: t(`thresholds.limit.${link.limitType}`, {
                limit: metrics.formatLimit(link.metric, link.limit),
              }),
            })}
          />
        ))}
      </ListCard>
    </ConfirmSheet>
  );
}
