/** An in-memory implementation of the account endpoints, which issues fake tokens. */
export function createAccounts() {
  const users = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();
  let issuedCount = 0;

  function issueTokens(profile_id) {
    issuedCount += 1;
    const tokens = {
      profile_id,
      access_token: `access-${issuedCount}`,
      refresh_token: `refresh-${issuedCount}`,
    };
    accessTokens.set(tokens.access_token, profile_id);
    refreshTokens.set(tokens.refresh_token, profile_id);
    return tokens;
  }

  return {
    issueTokens,
    addUser: (user) => users.set(user.email, user),
    isAccessTokenValid: (token) => accessTokens.has(token),
    expireAccessTokens: () => accessTokens.clear(),
    revokeRefreshTokens: () => refreshTokens.clear(),

    /** Returns new tokens, or null if the credentials are wrong. */
    signIn({ email, password }) {
      const user = users.get(email);
      return user?.password === password ? issueTokens(user.id) : null;
    },

    /** Rotates `refreshToken`. Returns null if it is unknown. */
    rotateTokens(refreshToken) {
      const profileId = refreshTokens.get(refreshToken);
      return refreshTokens.delete(refreshToken) ? issueTokens(profileId) : null;
    },
  };
}
