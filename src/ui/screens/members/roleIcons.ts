export const roleIcons = {
  owner: 'crown-outline',
  operator: 'account-wrench-outline',
  viewer: 'eye-outline',
} as const;
