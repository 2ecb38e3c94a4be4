// A page talks to the server that served it, which keeps the refresh token in a cookie that scripts cannot read.
export const defaultServerUrl = window.location.origin;
export const canChangeServer = false;
export const keepsTokenInCookie = true;
