export const COMMON_PROBLEMS = {
  validation_failed: { status: 400, title: 'The request has invalid fields' },
  malformed_request: { status: 400, title: 'The request cannot be parsed' },
  unauthenticated: { status: 401, title: 'A valid session token is required' },
  role_required: { status: 403, title: 'The member role does not permit this operation' },
  not_found: { status: 404, title: 'The resource does not exist' },
  payload_too_large: { status: 413, title: 'The request body exceeds the size limit' },
  rate_limited: { status: 429, title: 'Too many requests' },
  internal_error: { status: 500, title: 'Internal server error' },
  service_unavailable: { status: 503, title: 'The server is temporarily unavailable' },
  broker_unavailable: { status: 503, title: 'The MQTT broker is not connected' },
} as const;
