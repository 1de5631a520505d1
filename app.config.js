function readApiUrl() {
  const apiUrl = process.env.API_URL;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL must be an https:// URL, but is "${apiUrl ?? ''}". See .env.example.`);
  }
  return apiUrl.replace(/\/+$/, '');
}

function readGoogleClientId() {
  const googleClientId = process.env.GOOGLE_CLIENT_ID;
  if (!googleClientId) {
    throw new Error('GOOGLE_CLIENT_ID is not set. See .env.example.');
  }
  return googleClientId;
}

module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, apiUrl: readApiUrl(), googleClientId: readGoogleClientId() },
});
