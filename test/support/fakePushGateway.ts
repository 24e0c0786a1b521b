/** `launchMessage` is the tap that started the app. */
export function createFakePushGateway({ permission = 'granted', launchMessage } = {}) {
  const handlers = new Set();
  const gateway = {
    permission,
    register: async () => (gateway.permission === 'granted' ? 'push-token' : null),
    getPermission: async () => gateway.permission,
    onMessage(handler) {
      handlers.add(handler);
      if (launchMessage) handler(launchMessage);
      return () => handlers.delete(handler);
    },
    emit: (message) => handlers.forEach((handler) => handler(message)),
  };
  return gateway;
}
