const API_PORT = process.env.E2E_API_PORT ?? '3001';

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: process.env.E2E_APP_URL ?? 'http://127.0.0.1:8082',
  DATABASE_NAME: process.env.E2E_DATABASE_NAME ?? 'palmtill_e2e',
};
