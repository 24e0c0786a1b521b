export const sites = { switchSite: '{{name}}, switch site' };
