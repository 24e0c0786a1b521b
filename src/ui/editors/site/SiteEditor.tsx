import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas, Site } from '../../../protocol/types';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useForm } from '../../hooks/useForm';
import { LocationSection } from './LocationSection';
import { createSiteDraft, siteDraftSchema, toSiteRequest } from './siteDraft';
import { TimeZoneRow } from './TimeZoneRow';

const SITE_TYPES = ['farm', 'home', 'mixed'] as const;

interface SiteEditorProps extends PropsWithChildren {
  /** Undefined for a new site. */
  site?: Site;
  actions?: ReactNode;
  onSave: (request: Schemas['SiteRequest']) => Promise<void>;
  onSaved?: () => void;
}

/** `children` are shown above the form. */
export function SiteEditor({
  site,
  actions,
  onSave,
  onSaved,
  children,
}: SiteEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: createSiteDraft(site),
    validationSchema: siteDraftSchema,
    async onSubmit(draft) {
      await onSave(toSiteRequest(draft));
      allowLeaving();
      onSaved?.();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.dirty);
  const { type, location, timezone } = form.values;
  const isMoved =
    site && (timezone !== site.timezone || location?.lat !== site.lat || location.lon !== site.lon);

  return (
    <Screen
      title={t(site ? 'sites.editTitle' : 'sites.createTitle')}
      actions={actions}
      footer={<SubmitButton label={t(site ? 'common.save' : 'sites.create')} form={form} />}
    >
      {children}
      {!site && <Text color="textSecondary">{t('sites.createIntroduction')}</Text>}
      <TextField
        {...form.bindField('name')}
        label={t('sites.name')}
        placeholder={t('sites.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SegmentedControl
        label={t('sites.type')}
        options={SITE_TYPES.map((value) => ({ value, label: t(`sites.types.${value}`) }))}
        value={type}
        onChange={(value) => void form.setFieldValue('type', value)}
      />
      <SectionLabel>{t('sites.location')}</SectionLabel>
      <LocationSection
        location={location}
        error={form.getError('location')}
        onChange={({ lat, lon, timezone: proposedTimeZone }) =>
          void form.setValues((draft) => ({
            ...draft,
            location: { lat, lon },
            timezone: proposedTimeZone,
          }))
        }
      />
      {location && (
        <TimeZoneRow
          timeZone={timezone}
          error={form.getError('timezone')}
          onChange={(value) => void form.setFieldValue('timezone', value)}
        />
      )}
      {isMoved && <Notice message={t('sites.rescheduleNote')} />}
      {discardSheet}
    </Screen>
  );
}
