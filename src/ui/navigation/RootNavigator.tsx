import { use, type ReactNode } from 'react';
import { CurrentSiteContext } from '../../app/currentSite';
import { entryScreens, onboardingScreens, ownerScreens, settingsScreens } from './accountScreens';
import { deviceScreens } from './deviceScreens';
import { historyScreens } from './historyScreens';
import { MainTabs } from './MainTabs';
import { routineScreens } from './routineScreens';
import { Stack } from './stack';
import { StackContainer, type StackContainerProps } from './StackContainer';

export function SignedOutNavigator(): ReactNode {
  return <StackContainer>{entryScreens}</StackContainer>;
}

export function SignedInNavigator(props: Omit<StackContainerProps, 'children'>): ReactNode {
  const site = use(CurrentSiteContext);
  if (site === null) {
    return <StackContainer {...props}>{onboardingScreens}</StackContainer>;
  }
  return (
    <StackContainer {...props}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {deviceScreens}
      {routineScreens}
      {historyScreens}
      {settingsScreens}
      {site.role === 'owner' && ownerScreens}
    </StackContainer>
  );
}
