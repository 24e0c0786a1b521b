const SITE_DEFAULTS = {
  name: 'Hill Farm',
  type: 'farm',
  lat: 52.52,
  lon: 13.4,
  timezone: 'Europe/Berlin',
};

export const PUMP = { name: 'North Pump', kind: 'pump', readings: { current: 3.2 } };
export const SOIL_PROBE = { name: 'Soil probe', kind: 'sensor', readings: { soil_moisture: 40 } };

/** Creates a site of `owner` with one zone, Field A, through the API. */
export async function createFarm({ owner, accounts, devConsole, site: siteFields = {} }) {
  const site = await owner.api.post('/sites', { ...SITE_DEFAULTS, ...siteFields });
  const addZone = (name, kind = 'field') =>
    owner.api.post(`/sites/${site.id}/zones`, { name, kind });
  const zone = await addZone('Field A');

  /** Adds an unclaimed serial to the inventory. Its metrics are the keys of `readings`. */
  function provisionDevice({ kind, readings = {}, hasOutput = kind !== 'sensor' }) {
    return devConsole.post('/inventory', { kind, metrics: Object.keys(readings), hasOutput });
  }

  /** Claims and simulates a device. It is online on return, and repeats `readings`. */
  async function addDevice({ name, zoneId = zone.id, readings = {}, ...hardware }) {
    const { serial } = await provisionDevice({ readings, ...hardware });
    const { id } = await owner.api.post('/devices/claim', {
      siteId: site.id,
      zoneId,
      serial,
      name,
    });
    await devConsole.post('/devices', { serial, readings });
    return owner.api.get(`/devices/${id}`);
  }

  /** Invites `email`, signs them in and accepts. Resolves to their account and `membershipId`. */
  async function addMember(role, email = `${role}@hill-farm.example`) {
    const { id } = await owner.api.post('/members/invite', { siteId: site.id, email, role });
    const member = await accounts.signIn(email);
    await member.api.post(`/members/${id}/accept`);
    return { ...member, membershipId: id };
  }

  return { owner, site, zone, addZone, provisionDevice, addDevice, addMember };
}
