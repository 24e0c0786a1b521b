/** Channels that a device publishes on. */
export type InboundChannel = 'telemetry' | 'status' | 'ack';

/** Channels that the server publishes on. */
export type OutboundChannel = 'cmd' | 'config';

export function getTopicPrefix(serial: string): string {
  return `devices/${serial}`;
}

/** Pass `+` as `serial` to get the filter that matches every device. */
export function getDeviceTopic(serial: string, channel: InboundChannel | OutboundChannel): string {
  return `${getTopicPrefix(serial)}/${channel}`;
}

export function parseDeviceTopic(topic: string): { serial: string; channel: string } {
  const [, serial = '', channel = ''] = topic.split('/');
  return { serial, channel };
}
