import { OAuth2Server } from "oauth2-mock-server";

/** A local OpenID Connect provider that signs in, without asking, whoever `claims` describes. */
export async function startIdentityProvider(port = 0) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("ES256");
  await server.start(port, "127.0.0.1");
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;

  const provider = {
    server,
    claims: { sub: "sam", email: "sam@example.com", email_verified: true },
    settings: {
      OIDC_PROVIDERS: "example",
      OIDC_EXAMPLE_NAME: "Example ID",
      OIDC_EXAMPLE_ISSUER: server.issuer.url,
      OIDC_EXAMPLE_CLIENT_ID: "twonoons",
    },
    stop: () => server.stop(),
  };
  server.service.on("beforeTokenSigning", ({ payload }) => Object.assign(payload, provider.claims));
  return provider;
}
