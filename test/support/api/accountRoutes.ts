import { metricCatalog } from './metricCatalog';
import { findById, toPage, type FakeRoutes } from './routes';

const HEREFORD = {
  name: 'Hereford',
  region: 'England',
  country: 'United Kingdom',
  lat: 52.06,
  lon: -2.72,
  timezone: 'Europe/London',
};

export function buildSite(overrides = {}) {
  return {
    id: 'site-1',
    name: 'Willow Creek',
    type: 'farm',
    lat: 52.52,
    lon: 13.41,
    timezone: 'Europe/Berlin',
    ownerId: 'user-1',
    role: 'owner',
    deviceCount: 2,
    memberCount: 1,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildMember(overrides = {}) {
  return {
    id: 'member-2',
    siteId: 'site-1',
    userId: 'user-2',
    displayName: 'Sam',
    inviteEmail: 'sam@example.com',
    role: 'operator',
    status: 'active',
    invitedAt: '2026-01-02T00:00:00.000Z',
    expiresAt: null,
    ...overrides,
  };
}

export function buildInvite() {
  return {
    id: 'invite-1',
    siteId: 'site-2',
    siteName: 'Hill House',
    invitedByName: 'Sam',
    role: 'viewer',
  };
}

export function createAccountState(role) {
  const user = {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex',
    units: 'metric',
    hasPushRelay: true,
    notificationPreferences: {
      critical: { push: true, email: true },
      warning: { push: true, email: false },
      info: { push: false, email: false },
      routineMessages: true,
    },
  };
  const ownMembership = {
    id: 'member-1',
    userId: user.id,
    displayName: 'Alex',
    inviteEmail: user.email,
  };
  return {
    user,
    sites: [buildSite({ role })],
    members: [buildMember({ ...ownMembership, role }), buildMember()],
    invites: [],
  };
}

export function createAccountRoutes(state): FakeRoutes {
  function addItem(listName, item) {
    state[listName].push(item);
    return item;
  }
  function removeItem(listName, id) {
    state[listName] = state[listName].filter((item) => item.id !== id);
  }

  return {
    'GET /health': () => ({ status: 'ok' }),
    'GET /metric-catalog': () => toPage(metricCatalog),
    'POST /auth/request-code': () => undefined,
    'POST /auth/verify': () => ({ token: 'new-token', user: state.user }),
    'POST /auth/sign-out': () => undefined,
    'GET /account': () => state.user,
    'PATCH /account': ({ body }) =>
      Object.assign(state.user, body, {
        notificationPreferences: {
          ...state.user.notificationPreferences,
          ...body.notificationPreferences,
        },
      }),
    'POST /account/delete': () => undefined,

    'GET /sites': () => toPage(state.sites),
    'POST /sites': ({ body }) => addItem('sites', buildSite({ id: 'new-site', ...body })),
    'PATCH /sites/{id}': ({ path, body }) => Object.assign(findById(state.sites, path.id), body),
    'DELETE /sites/{id}': ({ path }) => removeItem('sites', path.id),
    'POST /sites/{id}/leave': ({ path }) => removeItem('sites', path.id),
    'GET /places': ({ query }) => toPage(HEREFORD.name.startsWith(query.query) ? [HEREFORD] : []),
    'GET /places/nearest': ({ query }) => ({ ...HEREFORD, ...query }),
    'GET /time-zones': () => toPage(['America/New_York', 'Europe/Berlin', 'Europe/London']),

    'GET /sites/{id}/members': () => toPage(state.members),
    'POST /members/invite': ({ body: { email, role } }) =>
      addItem('members', {
        ...buildMember({
          id: 'new-member',
          userId: null,
          displayName: null,
          inviteEmail: email,
          role,
        }),
        status: 'pending',
        expiresAt: '2026-01-09T12:00:00.000Z',
      }),
    'POST /members/{id}/resend': ({ path }) =>
      Object.assign(findById(state.members, path.id), { status: 'pending' }),
    'PATCH /members/{id}': ({ path, body }) =>
      Object.assign(findById(state.members, path.id), body),
    'DELETE /members/{id}': ({ path }) => removeItem('members', path.id),
    'POST /members/{id}/hand-over': ({ path }) => {
      findById(state.sites, findById(state.members, path.id).siteId).role = 'operator';
    },

    'GET /invites': () => toPage(state.invites),
    'POST /members/{id}/accept': ({ path }) => {
      const { siteId, siteName, role } = findById(state.invites, path.id);
      removeItem('invites', path.id);
      return addItem('sites', buildSite({ id: siteId, name: siteName, role }));
    },
    'POST /members/{id}/decline': ({ path }) => removeItem('invites', path.id),
  };
}
