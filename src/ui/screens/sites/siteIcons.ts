import type { Site } from '../../../protocol/types';
import type { IconName } from '../../components/Icon';

export const siteIcons: Record<Site['type'], IconName> = {
  farm: 'barn',
  home: 'home-outline',
  mixed: 'home-silo-outline',
};
