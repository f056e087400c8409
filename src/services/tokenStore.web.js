/** The header makes the server keep the refresh token in an HttpOnly cookie. */
export const tokenStore = {
  headers: { "X-Token-Store": "cookie" },
  async readToken() {},
  async writeToken() {},
  async deleteToken() {},
};
