// Adds the operator's settings, from the environment or a .env file, to app.json.
function required(name) {
  const { [name]: value } = { ...process.env };
  if (!value) throw new Error(`The setting ${name} is missing. See docs/deploying.md.`);
  return value;
}

export default ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  extra: {
    firebase: {
      projectId: required('FIREBASE_PROJECT_ID'),
      apiKey: required('FIREBASE_API_KEY'),
      region: required('TALLYDOOR_REGION'),
    },
    hasPushGateway: process.env.PUSH_GATEWAY === 'on',
    sentryDsn: process.env.SENTRY_DSN,
  },
});
