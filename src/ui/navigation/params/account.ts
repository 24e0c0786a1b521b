export type AccountParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Welcome: undefined;
  CreateSite: undefined;
  Settings: undefined;
  EditSite: undefined;
  Members: undefined;
  InviteMember: undefined;
  DeleteAccount: undefined;
};
