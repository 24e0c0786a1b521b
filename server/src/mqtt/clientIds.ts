/**
 * MQTT client ids of the server's two sessions. Each is also the common name of that session's
 * certificate and a user in deploy/mosquitto.acl. Lower case keeps them distinct from any serial.
 */
export const SERVER_CLIENT_IDS = {
  control: 'steading-control',
  telemetry: 'steading-telemetry',
} as const;
