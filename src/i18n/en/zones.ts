export const zones = {
  title: 'Zones',
  kinds: { field: 'Field', room: 'Room' },
  deviceCount_zero: 'No devices',
  deviceCount_one: '1 device',
  deviceCount_other: '{{count}} devices',
  emptyTitle: 'No zones yet',
  emptyMessage: 'A zone is a field or a room. Each gets its own card on Home.',
  new: 'New zone',
  add: 'Add a zone',
  edit: 'Edit zone',
  name: 'Zone name',
  namePlaceholder: { field: 'Such as Field A', room: 'Such as Kitchen' },
  create: 'Create zone',
  kind: 'Kind of zone',
  delete: 'Delete zone',
  deleteBlocked_one: 'Move or remove its device first',
  deleteBlocked_other: 'Move or remove its {{count}} devices first',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'It has no devices, so nothing else changes.',
};

export const zoneProblems = {
  zone_name_taken: 'You already have a zone with this name',
  zone_limit_reached: 'A site can have up to {{limit}} zones. Delete one first.',
  zone_not_empty: 'This zone has devices. Move or remove them first.',
};
