import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeZonesQuery } from '../../../app/places';
import { formatTime, formatTimeZone } from '../../../format/time';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PickerList } from '../../components/PickerList';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';

const CLOCK_INTERVAL_MS = 10_000;

interface TimeZoneRowProps {
  timeZone: string;
  error: string | undefined;
  onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ timeZone, error, onChange }: TimeZoneRowProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const timeZones = useTimeZonesQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="clock-outline"
          title={t('sites.timeZone')}
          subtitle={t('sites.localTime', { time: formatTime(nowMs, timeZone) })}
          value={formatTimeZone(timeZone)}
          error={error}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <Sheet title={t('sites.timeZone')} isFullHeight onClose={() => setIsPickerOpen(false)}>
          <QueryView query={timeZones}>
            {(names) => (
              <PickerList
                options={[...new Set([timeZone, ...names])].map((name) => ({
                  value: name,
                  title: formatTimeZone(name),
                  subtitle: name.split('/')[0],
                }))}
                value={timeZone}
                onSelect={(name) => {
                  setIsPickerOpen(false);
                  onChange(name);
                }}
              />
            )}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
