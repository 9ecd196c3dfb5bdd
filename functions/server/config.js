/** Returns the setting `name`, or throws an error that names it. */
export function requireSetting(settings, name) {
  if (!settings[name]) throw new Error(`Setting ${name} is required; see docs/configuration.md`);
  return settings[name];
}

export function readConfig(settings) {
  return {
    /** The origin, and any path prefix, under which the HTTP functions are served by name. */
    publicBaseUrl: requireSetting(settings, 'PUBLIC_BASE_URL').replace(/\/+$/, ''),
    signingSecret: requireSetting(settings, 'SIGNING_SECRET'),
    operatorEmail: requireSetting(settings, 'OPERATOR_EMAIL'),
  };
}
