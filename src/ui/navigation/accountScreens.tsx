import { SignInScreen } from '../screens/entry/SignInScreen';
import { VerifyCodeScreen } from '../screens/entry/VerifyCodeScreen';
import { InviteMemberScreen } from '../screens/members/InviteMemberScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CreateSiteScreen } from '../screens/sites/CreateSiteScreen';
import { EditSiteScreen } from '../screens/sites/EditSiteScreen';
import { WelcomeScreen } from '../screens/sites/WelcomeScreen';
import { Stack } from './stack';

export const entryScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
  </>
);

/** Available with or without a site. */
export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="CreateSite" component={CreateSiteScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const onboardingScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    {settingsScreens}
  </>
);

/** Registered for the Owner only, so they close when ownership is handed over. */
export const ownerScreens = (
  <>
    <Stack.Screen name="EditSite" component={EditSiteScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
  </>
);
