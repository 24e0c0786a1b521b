import type { ReactNode } from 'react';
import { useSiteActions } from '../../../app/sites';
import { SiteEditor } from '../../editors/site/SiteEditor';
import type { ScreenProps } from '../../navigation/stack';

export function CreateSiteScreen({ navigation }: ScreenProps<'CreateSite'>): ReactNode {
  const { createSite } = useSiteActions();
  return <SiteEditor onSave={createSite} onSaved={() => navigation.popToTop()} />;
}
