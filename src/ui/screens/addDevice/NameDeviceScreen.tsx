import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboardQuery, type DashboardZone } from '../../../app/dashboard';
import { useDeviceActions } from '../../../app/devices';
import { ListCard } from '../../components/Card';
import { getDeviceIcon } from '../../components/deviceIcons';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SubmitButton } from '../../components/SubmitButton';
import { Screen } from '../../components/Screen';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/stack';
import { NameAndZoneFields, nameAndZoneSchema } from '../devices/NameAndZoneFields';

type NameStepProps = ScreenProps<'NameDevice'> & { zones: DashboardZone[] };

function NameStep({ route, navigation, zones }: NameStepProps): ReactNode {
  const { serial, kind } = route.params;
  const { t } = useTranslation();
  const { claimDevice } = useDeviceActions();
  const [firstZone, secondZone] = zones;
  const form = useForm({
    initialValues: { name: '', zoneId: firstZone && !secondZone ? firstZone.id : '' },
    validationSchema: nameAndZoneSchema,
    fieldByProblemCode: { zone_not_found: 'zoneId' },
    async onSubmit(values): Promise<void> {
      const { id } = await claimDevice({ serial, ...nameAndZoneSchema.cast(values) });
      allowLeaving();
      // The first two steps leave the stack, since the serial cannot be claimed again.
      // The tabs keep their key, and with it their state.
      const tabsRoute = { name: 'Tabs', key: navigation.getState().routes[0]?.key } as const;
      navigation.reset({
        index: 1,
        routes: [tabsRoute, { name: 'ConnectDevice', params: { deviceId: id } }],
      });
    },
  });
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.values.name !== '');
  const kindLabel = t(`devices.kinds.${kind}`);

  return (
    <Screen
      title={t('devices.add.title')}
      subtitle={t('devices.add.step', { number: 2 })}
      footer={<SubmitButton form={form} label={t('devices.add.submit')} />}
    >
      <ListCard>
        <ListRow
          icon={getDeviceIcon({ kind })}
          hasIconTile
          title={t('devices.add.recognised', { kind: kindLabel })}
          subtitle={serial}
        />
      </ListCard>
      <NameAndZoneFields
        form={form}
        zones={zones}
        namePlaceholder={t('devices.add.namePlaceholder', { kind: kindLabel })}
      />
      {discardSheet}
    </Screen>
  );
}

/** The form waits for the zones, since a site's only zone is its initial choice. */
export function NameDeviceScreen(props: ScreenProps<'NameDevice'>): ReactNode {
  const { t } = useTranslation();
  const query = useDashboardQuery();
  if (query.data) return <NameStep {...props} zones={query.data.zones} />;
  return (
    <Screen title={t('devices.add.title')} subtitle={t('devices.add.step', { number: 2 })}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
