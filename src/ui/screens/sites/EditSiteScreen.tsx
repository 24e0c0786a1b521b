import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '../../../app/currentSite';
import { useSiteActions } from '../../../app/sites';
import { useToast } from '../../components/Toast';
import { SiteEditor } from '../../editors/site/SiteEditor';
import type { ScreenProps } from '../../navigation/stack';

export function EditSiteScreen({ navigation }: ScreenProps<'EditSite'>): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const { updateSite } = useSiteActions();
  const { showToast } = useToast();
  return (
    <SiteEditor
      site={site}
      onSave={(request) => updateSite(site.id, request)}
      onSaved={() => {
        showToast(t('sites.saved'));
        navigation.goBack();
      }}
    />
  );
}
