export const routes = {
  health() {},
  ready: ({ db }) => db.run`select`,
  about: ({ settings }) => ({
    contact_email: settings.CONTACT_EMAIL,
    providers: settings.providers.map(({ id, NAME }) => ({ id, name: NAME })),
  }),
};
